import {
  expeditionInputSchema,
  type Waypoint,
} from '@eqt/core/api/expeditions';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, usePreventRemove } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { unguarded, useLeaveGuard } from '~/hooks/useLeaveGuard';
import { useProfile } from '~/util/hooks/useProfile';
import { useSubmit } from '~/hooks/useSubmit';
import { commit } from '~/lib/data/commit';
import { storeExpedition } from '~/lib/data/questWrites';
import type { SceneProps } from '~/lib/routes/params';
import { DrawStep } from './drawStep';
import { NameStep, type Details } from './nameStep';
import { suggestedTitle } from './waypoints';

const detailsSchema = expeditionInputSchema.pick({ title: true, sport: true });

export function ExpeditionBuilderScene({
  navigation,
}: SceneProps<'ExpeditionBuilder'>): ReactElement {
  const { sports } = useProfile();
  const [waypoints, setWaypoints] = useState<Waypoint[]>([]);
  const [naming, setNaming] = useState(false);
  useLeaveGuard(!naming && waypoints.length > 1);
  usePreventRemove(naming, ({ data: { action } }) =>
    'unguarded' in action ? navigation.dispatch(action) : setNaming(false),
  );
  const form = useForm<Details>({
    resolver: zodResolver(detailsSchema),
    defaultValues: {
      title: '',
      sport: sports.find(sport => sport !== 'strength') ?? 'run',
    },
  });
  const { title: typedTitle } = form.formState.dirtyFields;
  const save = useSubmit(form, async details => {
    const id = randomUUID();
    await commit(storeExpedition, id, { ...details, waypoints });
    navigation.dispatch(
      unguarded(StackActions.replace('Quest', { enrollmentId: id })),
    );
  });

  return naming ? (
    <NameStep
      waypoints={waypoints}
      form={form}
      save={save}
      onBack={() => setNaming(false)}
    />
  ) : (
    <DrawStep
      waypoints={waypoints}
      onChange={setWaypoints}
      onDone={() => {
        if (!typedTitle)
          form.reset({ ...form.getValues(), title: suggestedTitle(waypoints) });
        setNaming(true);
      }}
    />
  );
}
