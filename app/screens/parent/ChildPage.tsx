import { Fragment, type ReactNode } from 'react';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import { refetchVisible } from '../../queries/client';
import { useChosenChild } from '../../stores/chosenChild';
import ChildSwitcher from '../common/ChildSwitcher';
import NoChildLinked from '../common/NoChildLinked';
import { useBack } from '../common/routing';

type Props = { title: string; children: (childId: string) => ReactNode };

/** A page about the chosen child. Its content starts afresh when another child is chosen. */
export default function ChildPage({ title, children }: Props) {
  const child = useChosenChild();
  return (
    <Page onRefresh={refetchVisible}>
      <PageHeader
        title={title}
        eyebrow={child?.firstName}
        onBack={useBack()}
        right={<ChildSwitcher />}
      />
      {child ? <Fragment key={child.id}>{children(child.id)}</Fragment> : <NoChildLinked />}
    </Page>
  );
}
