import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '@/ui/tokens';

const { brand, brandLight, brandTint, surface } = colors;
const line = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

const tube = (
  <G transform="rotate(35 24 24)">
    <Path d="M15 9h18l-4 24H19z" fill={surface} />
    <Rect x={14.5} y={7} width={19} height={4} rx={1.5} fill={brandLight} />
    <Path d="M16.3 17h15.4l-1.4 8H17.7z" fill={brandTint} />
    <Rect x={19.5} y={33} width={9} height={8} rx={2} fill={brand} />
  </G>
);

/** The drawing of each dose form, on a 48 by 48 grid. */
const drawings = {
  tablet: (
    <G>
      <Circle cx={24} cy={25.5} r={13} fill={brandLight} />
      <Circle cx={24} cy={23} r={13} fill={surface} />
      <Path d="M17 30l14-14" stroke={brandLight} strokeWidth={2} {...line} />
    </G>
  ),
  capsule: (
    <G transform="rotate(45 24 24)">
      <Path d="M16.5 24v-9a7.5 7.5 0 0 1 15 0v9z" fill={surface} />
      <Path d="M16.5 24v9a7.5 7.5 0 0 0 15 0v-9z" fill={brand} />
      <Path d="M20.5 28v5" stroke={brandLight} strokeWidth={2} {...line} />
    </G>
  ),
  liquid: (
    <G>
      <Path
        d="M20 13h8v2c3 1 6 3 6 7v14a4 4 0 0 1-4 4H18a4 4 0 0 1-4-4V22c0-4 3-6 6-7z"
        fill={surface}
      />
      <Rect x={18} y={8} width={12} height={6} rx={2} fill={brand} />
      <Rect x={14} y={23} width={20} height={11} fill={brandLight} />
      <Path d="M24 26v5M21.5 28.5h5" stroke={surface} strokeWidth={1.8} {...line} />
    </G>
  ),
  powder: (
    <G transform="rotate(-10 24 24)">
      <Rect x={13} y={9} width={22} height={30} rx={3} fill={surface} />
      <Path d="M13 15v-3a3 3 0 0 1 3-3h16a3 3 0 0 1 3 3v3z" fill={brand} />
      <Path d="M17 34c2-1 4-7 7-7s5 6 7 7z" fill={brandLight} />
      <Circle cx={24} cy={23} r={1.2} fill={brandLight} />
      <Circle cx={26.5} cy={19.5} r={1} fill={brandLight} />
    </G>
  ),
  injection: (
    <G transform="rotate(45 24 24)">
      <Path d="M24 36v8M24 6v8M20 6h8" stroke={brand} strokeWidth={2} {...line} />
      <Rect x={19} y={13} width={10} height={23} rx={2.5} fill={surface} />
      <Path d="M19 24h10v9.5a2.5 2.5 0 0 1-2.5 2.5h-5a2.5 2.5 0 0 1-2.5-2.5z" fill={brandLight} />
      <Path d="M17 13h14" stroke={brand} strokeWidth={2.5} {...line} />
      <Path d="M20 18h3M20 21h3" stroke={brandLight} strokeWidth={1.2} {...line} />
    </G>
  ),
  inhaler: (
    <G>
      <Rect x={16} y={8} width={10} height={10} rx={2.5} fill={surface} />
      <Path d="M14 17a2 2 0 0 1 2-2h10a2 2 0 0 1 2 2v11h4v12H20a6 6 0 0 1-6-6z" fill={brand} />
      <Rect x={31} y={27} width={7} height={14} rx={2.5} fill={brandLight} />
      <Path d="M18 20v10" stroke={brandLight} strokeWidth={2} {...line} />
    </G>
  ),
  cream: (
    <G>
      <Path d="M12 21h24v11a5 5 0 0 1-5 5H17a5 5 0 0 1-5-5z" fill={surface} />
      <Rect x={11} y={13} width={26} height={8} rx={2.5} fill={brand} />
      <Rect x={17} y={26} width={14} height={6} rx={3} fill={brandLight} />
    </G>
  ),
  gel: tube,
  ointment: tube,
  drops: (
    <G>
      <Path d="M18 21l1.5-9a1.5 1.5 0 0 1 3 0l1.5 9z" fill={brand} />
      <Rect x={12} y={22} width={18} height={18} rx={5} fill={surface} />
      <Rect x={16} y={19} width={10} height={4} rx={1.5} fill={brand} />
      <Rect x={12} y={28} width={18} height={6} fill={brandTint} />
      <Path d="M34 9c2 3 4 5.5 4 8a4 4 0 0 1-8 0c0-2.5 2-5 4-8z" fill={brandLight} />
    </G>
  ),
  spray: (
    <G>
      <Rect x={13} y={19} width={16} height={21} rx={4} fill={surface} />
      <Path d="M17 19v-7a2 2 0 0 1 2-2h8v4h-2v5z" fill={brand} />
      <Rect x={13} y={26} width={16} height={8} fill={brandLight} />
      <Path d="M31 9.5l4-2M32 12.5h5M31 15.5l4 2" stroke={brandLight} strokeWidth={1.8} {...line} />
    </G>
  ),
  patch: (
    <G transform="rotate(-10 24 24)">
      <Path d="M17 11h14a6 6 0 0 1 6 6v11l-9 9H17a6 6 0 0 1-6-6V17a6 6 0 0 1 6-6z" fill={surface} />
      <Rect x={17} y={17} width={13} height={13} rx={4} fill={brandLight} />
      <Path d="M37 28l-9 9v-5a4 4 0 0 1 4-4z" fill={brand} />
    </G>
  ),
  suppository: (
    <G transform="rotate(35 24 24)">
      <Path
        d="M24 8c5 4 7.5 10 7.5 16L30 37a2 2 0 0 1-2 2h-8a2 2 0 0 1-2-2l-1.5-13c0-6 2.5-12 7.5-16z"
        fill={brandLight}
      />
      <Path d="M22.5 15c-1.5 3-2 6-2 9" stroke={surface} strokeWidth={2} {...line} />
    </G>
  ),
  other: (
    <G>
      <Rect x={14} y={15} width={20} height={24} rx={4} fill={surface} />
      <Rect x={12.5} y={9} width={23} height={7} rx={2.5} fill={brand} />
      <Path d="M24 23v9M19.5 27.5h9" stroke={brandLight} strokeWidth={3} {...line} />
    </G>
  ),
} satisfies Record<string, ReactElement>;

function hasDrawing(doseForm: string): doseForm is keyof typeof drawings {
  return Object.hasOwn(drawings, doseForm);
}

interface MedicineDrawingProps {
  doseForm: string;
  transform?: string;
}

/** An SVG group with the drawing of `doseForm`, or a generic one for an unknown form. */
export function MedicineDrawing({ doseForm, transform }: MedicineDrawingProps): ReactElement {
  return <G transform={transform}>{drawings[hasDrawing(doseForm) ? doseForm : 'other']}</G>;
}
