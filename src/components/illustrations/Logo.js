import { Illustration } from './Illustration';
import { Stone } from './Stone';

export function Logo({ size, hasTopStone = true }) {
  return (
    <Illustration size={size}>
      <Stone level={0} />
      <Stone level={1} />
      <Stone level={2} />
      {hasTopStone && <Stone level={3} />}
    </Illustration>
  );
}
