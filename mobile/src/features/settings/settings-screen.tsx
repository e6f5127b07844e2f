import { Screen } from '../../components';
import { DataSection } from '../data';
import { PlanningSection } from './planning-section';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <PlanningSection />
      <DataSection />
    </Screen>
  );
}
