import { View } from 'react-native';

import { Label } from '@/components/label';

export function Headline({ sizes, lines }: { sizes: string; lines: string[] }) {
  return (
    <View>
      <Label role="heading" variant="figure" tabular centred>
        {sizes}
      </Label>
      {lines.map((line) => (
        <Label key={line} variant="detail" tone="quiet" numberOfLines={2} centred>
          {line}
        </Label>
      ))}
    </View>
  );
}
