import { Screen } from '../../components';
import { DataSection } from '../data';
import { SyncSection } from '../sync';
import { AppSection } from './app-section';
import { PlanningSection } from './planning-section';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <PlanningSection />
      <SyncSection />
      <AppSection />
      <DataSection />
    </Screen>
  );
}
