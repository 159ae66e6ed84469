/** The part of an SVG path that draws a circle around the point that it has moved to. */
export const circleOutline = (radius) =>
  `m${-radius},0${[2, -2].map((side) => `a${radius},${radius} 0 1 0 ${side * radius},0`).join('')}z`;
