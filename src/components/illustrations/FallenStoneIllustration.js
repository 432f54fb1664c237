import { G } from 'react-native-svg';

import { Illustration } from './Illustration';
import { Stone } from './Stone';

export function FallenStoneIllustration() {
  return (
    <Illustration>
      <G transform="translate(-2 20) scale(0.82)">
        <Stone level={0} />
        <Stone level={1} />
        <Stone level={2} />
        <Stone level={3} transform="translate(65 90)" />
      </G>
    </Illustration>
  );
}
