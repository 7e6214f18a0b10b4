import SearchX from 'lucide-react-native/icons/search-x';

import { goHome } from '@/hooks/navigation';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { Screen } from './screen';

/** Where a link leads to nothing. */
export function MissingScreen({ text }: { text: string }) {
  return (
    <Screen footer={<Button label="Go to Home" look="primary" onPress={goHome} />}>
      <EmptyState problem icon={SearchX} title="Nothing here" text={text} />
    </Screen>
  );
}
