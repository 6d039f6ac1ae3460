import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/button';
import { BoundField } from '@/components/field';
import { Column } from '@/components/frame/screen';
import { Text } from '@/components/text';
import { useSignedInStaff } from '@/hooks/use-day';
import { useExit } from '@/hooks/use-exit';
import { enterPresses, useSave } from '@/hooks/use-save';
import { PinForm } from '@/lib/admin-forms';
import { device } from '@/stores/this-device';
import { tell } from '@/stores/toast';

import { FormButtons, FormScreen } from '../parts/form-screen';
import { STAFF_HOME, WithPerson, type PersonProps } from './with-person';

function NewPin({ person, taking }: PersonProps) {
  const isMe = useSignedInStaff()?.staffId === person.id;
  const form = useForm({ resolver: zodResolver(PinForm), defaultValues: { pin: '' } });
  const exit = useExit(STAFF_HOME, form.formState.isDirty);
  const save = useSave(form, async (values) => {
    await taking(device.api.staff.update(person.id, values));
    tell('good', `${person.name} has a new PIN`);
    exit.saved();
  });
  return (
    <FormScreen title="Reset PIN" summary="This also lifts a lock" exit={exit}>
      <Column>
        <Text kind="large">{person.name}</Text>
        <BoundField
          control={form.control}
          name="pin"
          label="New PIN"
          hint={`4 to 6 digits. Saving signs ${isMe ? 'you' : 'them'} out of every device.`}
          inputMode="numeric"
          autoFocus
          {...enterPresses(save)}
        />
        <FormButtons>
          <Button look="main" label="Save" {...save} />
        </FormButtons>
      </Column>
    </FormScreen>
  );
}

export function ResetPin({ id }: { id: string }) {
  return <WithPerson id={id}>{(found) => <NewPin key={id} {...found} />}</WithPerson>;
}
