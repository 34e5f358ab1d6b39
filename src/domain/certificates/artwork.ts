/** A4 landscape, in points. */
export const PAGE = { width: 842, height: 595 };
export const COLORS = { paper: '#FFFFFF', green: '#1B5E20', gold: '#8F6A14', ink: '#212121' };
export const FONT_FAMILY = 'AmiriCertificate';

interface Shape {
  /** SVG path data. */
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

const line = (d: string, stroke: string, strokeWidth: number, fill = 'none'): Shape => ({
  d,
  fill,
  stroke,
  strokeWidth,
});

function frame(inset: number): string {
  return `M${inset} ${inset}H${PAGE.width - inset}V${PAGE.height - inset}H${inset}Z`;
}

/** The eight-pointed star that two crossed squares make. */
function star(x: number, y: number, radius: number): string {
  const points = Array.from({ length: 16 }, (_, i) => {
    const reach = i % 2 === 0 ? radius : radius * 0.765;
    const angle = (i * Math.PI) / 8;
    return `${(x + reach * Math.cos(angle)).toFixed(2)} ${(y + reach * Math.sin(angle)).toFixed(2)}`;
  });
  return `M${points.join('L')}Z`;
}

function rosette(x: number, y: number, radius: number): Shape[] {
  return [
    line(star(x, y, radius), COLORS.gold, 1, COLORS.paper),
    line(star(x, y, radius * 0.6), 'none', 0, COLORS.green),
  ];
}

const CENTRE = PAGE.width / 2;
const INNER_FRAME = 36;

function divider(y: number, reach: number): Shape[] {
  return [
    line(`M${CENTRE - reach} ${y}h${2 * reach}`, COLORS.gold, 0.75),
    ...rosette(CENTRE, y, 8),
  ];
}

export const ARTWORK: Shape[] = [
  line(frame(0), 'none', 0, COLORS.paper),
  line(frame(26), COLORS.green, 4),
  line(frame(INNER_FRAME), COLORS.gold, 1),
  ...[INNER_FRAME, PAGE.width - INNER_FRAME].flatMap((x) =>
    [INNER_FRAME, PAGE.height - INNER_FRAME].flatMap((y) => rosette(x, y, 20)),
  ),
  ...divider(176, 130),
  ...divider(462, 310),
];
