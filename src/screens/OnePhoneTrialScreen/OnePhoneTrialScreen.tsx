import { useState } from 'react';

import { api } from '@/api/api';
import { useCaseCreation } from '@/features/cases/useCaseCreation';
import { useTrial } from '@/features/drafts/useTrial';
import { hasWrittenText, type TurnBValues } from '@/features/statements/schemas';
import type { ScreenProps } from '@/navigation/RootStack';

import { HandoverView } from './components/HandoverView';
import { NoEnergyView } from './components/NoEnergyView';
import { TurnAForm } from './components/TurnAForm';
import { TurnBForm } from './components/TurnBForm';

export function OnePhoneTrialScreen({ navigation }: ScreenProps<'OnePhoneTrial'>) {
  const { step, draft, dispatchTrial, removeTrial } = useTrial();
  const { data: energy } = api.useGetEnergyQuery();
  const createCase = useCaseCreation();
  const [hasStarted, setHasStarted] = useState(() => hasWrittenText(draft.turnA));
  const { caseId, turnA, turnB } = draft;

  function cancelTrial() {
    removeTrial();
    navigation.goBack();
  }

  async function sendTrial(sideB: TurnBValues) {
    const { title, name, statement, privateNote } = turnA;
    const sideA = { name, statement, privateNote };
    await createCase({ id: caseId, mode: 'onePhone', title, sides: [sideA, sideB] });
    removeTrial();
  }

  if (!hasStarted && energy?.balance === 0) {
    return <NoEnergyView onGetEnergy={() => navigation.navigate('Energy')} />;
  }
  if (!turnB) {
    return (
      <TurnAForm
        defaultValues={turnA}
        onChange={(values) => {
          setHasStarted(true);
          dispatchTrial({ type: 'turnAEdited', values });
        }}
        onSubmit={(values) => dispatchTrial({ type: 'turnAFinished', values })}
        onDiscard={cancelTrial}
      />
    );
  }
  if (step === 'handover') {
    return (
      <HandoverView
        nameA={turnA.name}
        nameB={turnB.name}
        onContinue={() => dispatchTrial({ type: 'turnBStarted' })}
        onCancel={cancelTrial}
      />
    );
  }
  return (
    <TurnBForm
      title={turnA.title}
      nameA={turnA.name}
      defaultValues={turnB}
      onChange={(values) => dispatchTrial({ type: 'turnBEdited', values })}
      onSubmit={sendTrial}
      onDiscard={() => dispatchTrial({ type: 'turnBDiscarded' })}
      onCancel={cancelTrial}
    />
  );
}
