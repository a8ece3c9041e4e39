import { useState } from 'react';

import { api } from '@/api/api';
import { useCaseCreation } from '@/features/cases/useCaseCreation';
import { useTrial } from '@/features/drafts/useTrial';
import { hasWrittenText, type TurnBValues } from '@/features/statements/schemas';
import type { ScreenProps } from '@/navigation/RootStack';
import { useServices } from '@/services/ServicesContext';

import { HandoverView } from './components/HandoverView';
import { NoEnergyView } from './components/NoEnergyView';
import { TurnAForm } from './components/TurnAForm';
import { TurnBForm } from './components/TurnBForm';

export function OnePhoneTrialScreen({ navigation }: ScreenProps<'OnePhoneTrial'>) {
  const { createUuid } = useServices();
  const { state, dispatchTrial, getLatestState, removeTrial } = useTrial();
  const { data: energy } = api.useGetEnergyQuery();
  const createCase = useCaseCreation((caseId) => navigation.replace('Case', { caseId }));
  const [hasStarted, setHasStarted] = useState(() => hasWrittenText(state.draft.turnA));
  const { turnA, turnB } = state.draft;

  function cancelTrial() {
    removeTrial();
    navigation.goBack();
  }

  async function sendTrial(sideB: TurnBValues) {
    const caseId = getLatestState().draft.caseId ?? createUuid();
    dispatchTrial({ type: 'sendStarted', caseId });
    const { title, name, statement, privateNote } = turnA;
    const sideA = { name, statement, privateNote };
    await createCase({ id: caseId, mode: 'onePhone', title, sides: [sideA, sideB] }).unwrap();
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
  if (state.step === 'handover') {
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
      onCancel={cancelTrial}
    />
  );
}
