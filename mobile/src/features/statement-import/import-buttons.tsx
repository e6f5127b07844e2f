import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';

import { Button, IconButton } from '../../components';

const BUTTON_PROPS = {
  label: 'Import a statement',
  icon: Download,
  onPress: () => router.push('/import'),
};

export function ImportButton() {
  return <Button variant="secondary" {...BUTTON_PROPS} />;
}

export function ImportIconButton() {
  return <IconButton {...BUTTON_PROPS} />;
}
