import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import DisclaimerStep from '../../components/onboarding/DisclaimerStep';
import NotificationsStep from '../../components/onboarding/NotificationsStep';
import ScheduleStep from '../../components/onboarding/ScheduleStep';
import StepDots from '../../components/onboarding/StepDots';
import TreatmentsStep from '../../components/onboarding/TreatmentsStep';
import WelcomeStep from '../../components/onboarding/WelcomeStep';
import { useBackButton } from '../../hooks/useBackButton';
import { onboardingCompleted } from '../../store/slices/deviceSlice';

const STEPS = [
  WelcomeStep,
  DisclaimerStep,
  ScheduleStep,
  TreatmentsStep,
  NotificationsStep,
];

/** The first launch, one step at a time. */
export default function OnboardingScreen() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex];

  function showNextStep() {
    if (stepIndex === STEPS.length - 1) {
      dispatch(onboardingCompleted());
    } else {
      setStepIndex(stepIndex + 1);
    }
  }

  function showPreviousStep() {
    setStepIndex(stepIndex - 1);
  }

  useBackButton(showPreviousStep, isFocused && stepIndex > 0);

  return (
    <Step
      indicator={<StepDots stepIndex={stepIndex} stepCount={STEPS.length} />}
      onNext={showNextStep}
      onBack={showPreviousStep}
    />
  );
}
