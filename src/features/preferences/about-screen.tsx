import Constants from 'expo-constants';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Label } from '@/components/label';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { TopBar } from '@/components/top-bar';
import { licences } from '@/constants/licences';
import { goBack } from '@/hooks/navigation';

export function AboutScreen() {
  return (
    <Screen header={<TopBar title="About" leave="Back" onLeave={goBack} />}>
      <View>
        <Label variant="title" centred>
          Snug
        </Label>
        <Label variant="detail" tone="quiet" centred>
          Version {Constants.expoConfig?.version}
        </Label>
      </View>
      <Section title="Privacy">
        <Card>
          <Label>
            Everything stays on this device. Snug has no account, uploads nothing and tracks
            nothing. It takes the location out of every file that you save or share.
          </Label>
        </Card>
      </Section>
      <Section title="Third-party licences">
        {/* Focusable, so that a keyboard can scroll a page that has no other control. */}
        <Card tabIndex={0}>
          {licences.map(({ name, licence }) => (
            <View key={name}>
              <Label variant="detail">{name}</Label>
              <Label variant="caption" tone="quiet">
                {licence}
              </Label>
            </View>
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
