import { DISHES_LIMIT, menuDayBody, type MenuDay } from '@kp/contract/api/menus';
import { MEALS } from '@kp/contract/rules/menu';
import { FormTranslated } from '../../../components/form';
import { useFormat } from '../../../i18n';
import { useMenuWords } from '../../../i18n/words/menus';
import { useSaveMenuDay } from '../../../queries/menus';
import RecordForm from '../records/RecordForm';
import { useBranches } from '../records/useBranches';

type Props = { branchId: string; day: MenuDay; onClose: () => void };

export default function MenuDayForm({ branchId, day, onClose }: Props) {
  const t = useMenuWords();
  const format = useFormat();
  const save = useSaveMenuDay();
  return (
    <RecordForm
      title={format.capitalise(format.weekdayAndDay(day.date))}
      subtitle={useBranches().nameOf(branchId)}
      schema={menuDayBody}
      defaults={{
        meals: MEALS.map(
          (meal) => day.meals.find((one) => one.meal === meal) ?? { meal, items: {} },
        ),
      }}
      onSave={(body) => save.mutateAsync({ params: { id: branchId, date: day.date }, body })}
      onClose={onClose}
    >
      {(form) =>
        MEALS.map((meal, index) => (
          <FormTranslated
            key={meal}
            form={form}
            name={`meals.${index}.items`}
            label={t(meal)}
            limit={DISHES_LIMIT}
          />
        ))
      }
    </RecordForm>
  );
}
