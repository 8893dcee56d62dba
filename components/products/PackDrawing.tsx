import type { ReactElement } from 'react';
import Svg, { Path, Rect, Text as SvgText } from 'react-native-svg';

import { colors } from '@/theme';
import fontFamilies from '@/theme/fontFamilies.json';

const LABEL_WIDTH = 56;
const MAX_FONT_SIZE = 23;
/** The mean glyph width of a grade, as a share of the font size. */
const GLYPH_WIDTH_RATIO = 0.6;

function Bag({ color }: { color: string }): ReactElement {
  return (
    <>
      <Path d="M19 13H81C86 38 86 68 81 89L83 97H17L19 89C14 68 14 38 19 13Z" fill={colors.pack} />
      <Path d="M17 3H83L81 14H19Z" fill={color} />
      <Path d="M15.7 40H84.3C85.2 57 84.2 73 81.6 86H18.4C15.8 73 14.8 57 15.7 40Z" fill={color} />
      <Path d="M42 35C41 25 48 19 59 19C59 29 53 35 42 35Z" fill={color} />
    </>
  );
}

function Can({ color }: { color: string }): ReactElement {
  return (
    <>
      <Rect x={25} y={3} width={21} height={12} rx={3} fill={color} />
      <Path
        fillRule="evenodd"
        d="M26 15H64Q82 15 82 33V89Q82 97 74 97H26Q18 97 18 89V23Q18 15 26 15ZM57 23a4.5 4.5 0 0 0 0 9H69a4.5 4.5 0 0 0 0-9Z"
        fill={colors.pack}
      />
      <Rect x={18} y={42} width={64} height={43} fill={color} />
    </>
  );
}

interface PackDrawingProps {
  isLiquid: boolean;
  color: string;
  grade: string;
  size: number;
}

export function PackDrawing({ isLiquid, color, grade, size }: PackDrawingProps): ReactElement {
  const fontSize = Math.min(MAX_FONT_SIZE, LABEL_WIDTH / (grade.length * GLYPH_WIDTH_RATIO));
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      {isLiquid ? <Can color={color} /> : <Bag color={color} />}
      <SvgText
        x={50}
        y={63 + fontSize * 0.36}
        textAnchor="middle"
        fontFamily={fontFamilies.extrabold}
        fontSize={fontSize}
        fill={colors.white}
      >
        {grade}
      </SvgText>
    </Svg>
  );
}
