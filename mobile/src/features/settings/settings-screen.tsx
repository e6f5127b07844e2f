import { Screen } from '../../components';
import { PlanningSection } from './planning-section';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <PlanningSection />
    </Screen>
  );
}
