import {type ReactElement, useId} from 'react';
import Svg, {
  Defs,
  G,
  Path,
  RadialGradient,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';
import {
  type ReceiptRow,
  SAMPLE_MERCHANT,
  SAMPLE_RECEIPT_SECTIONS,
} from '../samples/sampleReceipt';

const INK_COLOR = '#33312E';
const ROW_HEIGHT = 20;
const SECTION_GAP = 16;
const FIRST_SECTION_Y = 68;
const PAPER_PATH = `M0 0 ${'l5 4 l5 -4 '.repeat(22)} V372 ${'l-5 -4 l-5 4 '.repeat(22)} Z`;
const WOOD_GRAIN_PATH = Array.from({length: 30}, (_, index) => {
  const x = index * 14 + ((index * 7) % 9);
  const bend = 6 + ((index * 5) % 14);
  return `M${x} 0 q${bend} 211 0 422 t0 422`;
}).join(' ');

function getSectionY(sectionIndex: number): number {
  const rowCount = SAMPLE_RECEIPT_SECTIONS.slice(0, sectionIndex).flat().length;
  return FIRST_SECTION_Y + rowCount * ROW_HEIGHT + sectionIndex * SECTION_GAP;
}

function PrintedSection({rows, y}: {rows: ReceiptRow[]; y: number}) {
  return (
    <G transform={`translate(0 ${y})`}>
      <Path d="M18 0 H202" stroke={INK_COLOR} strokeDasharray="3 3" />
      {rows.map(([label, amountText], rowIndex) => (
        <G
          key={label}
          transform={`translate(0 ${(rowIndex + 1) * ROW_HEIGHT + 2})`}
          fontSize={label === 'TOTAL' ? 16 : 12}
          fontWeight={label === 'TOTAL' ? 'bold' : 'normal'}>
          <Text x={18}>{label}</Text>
          <Text x={202} textAnchor="end">
            {amountText}
          </Text>
        </G>
      ))}
    </G>
  );
}

/** The sample receipt on a wooden table. */
export function ReceiptScene({isTorchOn}: {isTorchOn: boolean}): ReactElement {
  const shadeId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 844"
      preserveAspectRatio="xMidYMid slice">
      <Defs>
        <RadialGradient id={shadeId}>
          <Stop offset={0} stopColor="#000" stopOpacity={isTorchOn ? 0 : 0.1} />
          <Stop
            offset={1}
            stopColor="#000"
            stopOpacity={isTorchOn ? 0.08 : 0.3}
          />
        </RadialGradient>
      </Defs>
      <Rect width={390} height={844} fill="#B9895A" />
      <Path d={WOOD_GRAIN_PATH} fill="none" stroke="#7A5230" opacity={0.25} />
      <Path d="M68 0 V844 M318 0 V844" stroke="#6B4626" strokeWidth={2} />
      <G transform="translate(85 196) rotate(-2.5 110 186)">
        <Path d={PAPER_PATH} transform="translate(3 6)" opacity={0.22} />
        <Path d={PAPER_PATH} fill="#FFFDF8" />
        <G fontFamily="Menlo, monospace" fill={INK_COLOR}>
          <G textAnchor="middle">
            <Text x={110} y={36} fontSize={16} fontWeight="bold">
              {SAMPLE_MERCHANT}
            </Text>
            <Text x={110} y={54} fontSize={10}>
              Thank you for shopping
            </Text>
          </G>
          {SAMPLE_RECEIPT_SECTIONS.map((rows, sectionIndex) => (
            <PrintedSection
              key={sectionIndex}
              rows={rows}
              y={getSectionY(sectionIndex)}
            />
          ))}
        </G>
        <Path
          d="M40 328 H180"
          stroke={INK_COLOR}
          strokeWidth={34}
          strokeDasharray="2 2 4 1 1 3 3 2 1 1 5 2 1 2"
        />
      </G>
      <Rect width={390} height={844} fill={`url(#${shadeId})`} />
    </Svg>
  );
}
