import type { Catalogue } from '@kp/contract/api/catalogue';
import type { ReactNode } from 'react';
import Page, { type PageProps } from '../../../components/Page';
import QueryView from '../../../components/QueryView';
import { useCatalogue } from '../../../queries/catalogue';
import GuestHeader from './GuestHeader';

type Props = Pick<PageProps, 'width'> & {
  title: string;
  children: (catalogue: Catalogue) => ReactNode;
};

/** A list of the catalogue, with the guest's header and the loading, error and offline states. */
export default function CataloguePage({ title, width, children }: Props) {
  const query = useCatalogue();
  return (
    <Page width={width} onRefresh={query.refetch}>
      <GuestHeader title={title} />
      <QueryView query={query}>{children}</QueryView>
    </Page>
  );
}
