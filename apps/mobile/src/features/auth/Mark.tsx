import { Path, Rect, Svg } from 'react-native-svg';

import mark from '../../../assets/mark.json';

/** The app's icon. `scripts/icons.js` draws the launcher's from the same path. */
export const Mark = () => (
  <Svg aria-hidden width={64} height={64} viewBox="16 16 76 76">
    <Rect x={16} y={16} width={76} height={76} rx={17} fill={mark.blue} />
    <Path d={mark.path} fill="#FFFFFF" fillRule="evenodd" />
  </Svg>
);
