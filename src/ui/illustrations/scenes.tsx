import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '@/ui/tokens';

import { BrandMark } from './brand-mark';
import { MedicineDrawing } from './medicine-drawing';

const { brand, brandLight, brandTint, surface } = colors;
const line = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

const glyphs = {
  plus: 'M0-7V7M-7 0H7',
  check: 'M-7 0l5 5 9-10',
  clock: 'M0-8v8l6 4',
  cross: 'M-5-5L5 5M5-5L-5 5',
  exclamation: 'M0-8V2M0 8v0.1',
};

function renderEmblem(glyph: keyof typeof glyphs): ReactElement {
  return (
    <G transform="translate(138 112)">
      <Circle r={19} fill={brand} stroke={colors.brandBackground} strokeWidth={4} />
      <Path d={glyphs[glyph]} stroke={surface} strokeWidth={3.5} {...line} />
    </G>
  );
}

function renderPerson(transform: string, fill: string): ReactElement {
  return (
    <G transform={transform} fill={fill}>
      <Circle cy={-16} r={14} />
      <Path d="M-26 26a26 23 0 0 1 52 0 4 4 0 0 1-4 4h-44a4 4 0 0 1-4-4z" />
    </G>
  );
}

const page = <Rect x={64} y={34} width={72} height={92} rx={12} fill={surface} />;
const cloud = (
  <Path d="M72 108a22 22 0 0 1-3-43.8 32 32 0 0 1 61-3A23.5 23.5 0 0 1 128 108z" fill={surface} />
);

/** The foreground of each illustration, on a 200 by 160 grid. */
export const scenes = {
  medications: (
    <G>
      <MedicineDrawing doseForm="other" transform="translate(28 4) scale(3)" />
      <MedicineDrawing doseForm="capsule" transform="translate(32 84) scale(1.1)" />
      {renderEmblem('plus')}
    </G>
  ),
  today: (
    <G>
      <Rect x={58} y={42} width={84} height={80} rx={12} fill={surface} />
      <Path d="M58 64V54a12 12 0 0 1 12-12h60a12 12 0 0 1 12 12v10z" fill={brand} />
      <Path d="M80 36v12M120 36v12" stroke={brandLight} strokeWidth={6} {...line} />
      <Path
        d="M76 82h0.1M100 82h0.1M124 82h0.1M76 103h0.1M100 103h0.1"
        stroke={brandTint}
        strokeWidth={12}
        {...line}
      />
      {renderEmblem('clock')}
    </G>
  ),
  search: (
    <G>
      <Path d="M120 100l22 22" stroke={brand} strokeWidth={13} {...line} />
      <Circle cx={93} cy={73} r={35} fill={brandTint} stroke={brand} strokeWidth={8} />
      <MedicineDrawing doseForm="capsule" transform="translate(62 42) scale(1.3)" />
    </G>
  ),
  patients: (
    <G>
      {renderPerson('translate(68 78) scale(0.8)', brandLight)}
      {renderPerson('translate(132 78) scale(0.8)', surface)}
      {renderPerson('translate(100 84) scale(1.15)', brand)}
    </G>
  ),
  screening: (
    <G>
      <BrandMark transform="translate(100 80) scale(0.72)" />
      <MedicineDrawing doseForm="tablet" transform="translate(114 88)" />
    </G>
  ),
  alerts: (
    <G>
      <Circle cx={100} cy={114} r={11} fill={brand} />
      <Circle cx={100} cy={40} r={6} fill={brand} />
      <Path
        d="M100 42c17 0 28 13 28 30 0 20 6 26 10 32a5 5 0 0 1-4 8H66a5 5 0 0 1-4-8c4-6 10-12 10-32 0-17 11-30 28-30z"
        fill={surface}
      />
      <Path
        d="M60 66c1-9 4-16 10-22M140 66c-1-9-4-16-10-22M76 100h48"
        stroke={brandLight}
        strokeWidth={5}
        {...line}
      />
    </G>
  ),
  sharing: (
    <G>
      <Path
        d="M74 58c10-22 42-22 52 0"
        stroke={brandLight}
        strokeWidth={4}
        strokeDasharray="0.1 9"
        {...line}
      />
      {renderPerson('translate(70 90) scale(0.9)', brand)}
      {renderPerson('translate(130 90) scale(0.9)', surface)}
      <Path d="M130 101v10M125 106h10" stroke={brand} strokeWidth={3.5} {...line} />
    </G>
  ),
  reports: (
    <G>
      {page}
      <Rect x={84} y={28} width={32} height={14} rx={6} fill={brand} />
      <Path d="M76 70h10l6-12 9 22 6-10h17" stroke={brand} strokeWidth={3.5} {...line} />
      <Path d="M78 96h36M78 109h24" stroke={brandTint} strokeWidth={5} {...line} />
      {renderEmblem('plus')}
    </G>
  ),
  pendingVerification: (
    <G>
      <Rect x={50} y={48} width={100} height={68} rx={12} fill={surface} />
      <Rect x={88} y={40} width={24} height={14} rx={5} fill={brand} />
      {renderPerson('translate(78 83) scale(0.58)', brandLight)}
      <Path d="M106 74h30M106 87h20" stroke={brandTint} strokeWidth={5} {...line} />
      {renderEmblem('clock')}
    </G>
  ),
  success: (
    <G>
      {page}
      <Path d="M78 58h44M78 74h44M78 90h28" stroke={brandTint} strokeWidth={5} {...line} />
      {renderEmblem('check')}
    </G>
  ),
  offline: (
    <G>
      {cloud}
      <Path d="M68 42l66 76" stroke={brand} strokeWidth={7} {...line} />
    </G>
  ),
  error: (
    <G>
      {cloud}
      <Path
        d="M86 74v2M112 74v2M90 93c5-5 13-5 18 0"
        stroke={brandLight}
        strokeWidth={4.5}
        {...line}
      />
      {renderEmblem('exclamation')}
    </G>
  ),
  accessEnded: (
    <G>
      <Path d="M80 72V58a20 20 0 0 1 40 0v14" stroke={brandLight} strokeWidth={9} {...line} />
      <Rect x={64} y={68} width={72} height={54} rx={12} fill={surface} />
      <Circle cx={100} cy={90} r={7} fill={brand} />
      <Path d="M100 92v12" stroke={brand} strokeWidth={5} {...line} />
      {renderEmblem('cross')}
    </G>
  ),
} satisfies Record<string, ReactElement>;
