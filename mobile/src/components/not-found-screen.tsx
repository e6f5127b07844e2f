import SearchX from 'lucide-react-native/icons/search-x';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { Screen } from './screen';
import { goBack } from './screen-header';

export function NotFoundScreen() {
  return (
    <Screen title="Not found">
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="This isn’t here"
        message="It may have been deleted, or the link is out of date."
      >
        <Button label="Go back" variant="secondary" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
