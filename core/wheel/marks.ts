/** Symbols and figures as measured outlines. Layout knows the exact extent of everything that is drawn. */
import glyphs from '@/assets/data/glyphs.json';
import type { AspectFamily, AspectType } from '@/core/aspects/orbs';
import type { PointId } from '@/core/chart/points';
import type { Element, Sign } from '@/core/chart/zodiac';
import { cosDeg, sinDeg } from '@/core/math/angles';
import { sum } from '@/core/math/numbers';

export type SymbolName = PointId | Sign | AspectType;

/** A role in the palette. */
export type Tone =
  'body' | 'outerBody' | 'figure' | 'minorFigure' | 'retrograde' | 'axis' | Element | AspectFamily;

/** Outlines are drawn in units of which this many make a symbol's longer side, or text's font size. */
export const OUTLINE_UNITS = 100;

export interface Point {
  x: number;
  y: number;
}

export interface Box {
  width: number;
  height: number;
}

/** A symbol or a run of text, centred on its point and turned clockwise about it. */
export interface Mark extends Point, Box {
  kind: 'symbol' | 'text';
  content: string;
  /** In relative commands, from the mark's centre. */
  path: string;
  /** A convex polygon round the ink, in the path's units. */
  hull: Point[];
  size: number;
  turnDeg: number;
  tone: Tone;
}

/** Marks placed about a common centre. */
export interface Cell extends Box {
  marks: Mark[];
}

interface Outline extends Box {
  path: string;
  hull: Point[];
}

const CHARACTERS: Record<string, { path: string; advance: number }> = glyphs.characters;
const typesetTexts = new Map<string, Outline>();

/** Digits, degree marks and the letters of the angles' names, centred on the origin. */
function typeset(text: string): Outline {
  const characters = Array.from(text, (character) => CHARACTERS[character]);
  const width = sum(characters.map((character) => character.advance));
  const height = glyphs.capHeight;
  const path = `m${-width / 2} 0${characters.map((character) => `${character.path}m${character.advance} 0`).join('')}`;
  const hull = [-1, 1].flatMap((side) =>
    [-side, side].map((end) => ({ x: (side * width) / 2, y: (end * height) / 2 })),
  );
  return { path, width, height, hull };
}

/** The symbol's character in the bundled symbol font. */
export function symbolCharacter(name: SymbolName): string {
  return glyphs.symbols[name].character;
}

function single(kind: Mark['kind'], content: string, outline: Outline, size: number, tone: Tone): Cell {
  const { path, hull } = outline;
  const width = (outline.width * size) / OUTLINE_UNITS;
  const height = (outline.height * size) / OUTLINE_UNITS;
  return {
    width,
    height,
    marks: [{ kind, content, path, hull, size, tone, width, height, x: 0, y: 0, turnDeg: 0 }],
  };
}

export function symbolCell(name: SymbolName, size: number, tone: Tone): Cell {
  return single('symbol', name, glyphs.symbols[name], size, tone);
}

export function textCell(text: string, size: number, tone: Tone): Cell {
  const outline = typesetTexts.get(text) ?? typeset(text);
  typesetTexts.set(text, outline);
  return single('text', text, outline, size, tone);
}

/** The cell's marks with its centre on a point. */
export function placed({ marks }: Cell, at: Point, turnDeg: number = 0): Mark[] {
  const cos = cosDeg(turnDeg);
  const sin = sinDeg(turnDeg);
  // A spread here would take a third of the time of a wheel's layout.
  return marks.map(({ kind, content, path, hull, size, tone, width, height, x: along, y: down }) => {
    const x = at.x + along * cos - down * sin;
    const y = at.y + along * sin + down * cos;
    return { kind, content, path, hull, size, tone, width, height, x, y, turnDeg };
  });
}

function lined(cells: Cell[], gap: number, along: keyof Box): Cell {
  const length = sum(cells.map((cell) => cell[along] + gap)) - gap;
  let start = -length / 2;
  const marks = cells.flatMap((cell) => {
    const centre = start + cell[along] / 2;
    start += cell[along] + gap;
    return placed(cell, along === 'width' ? { x: centre, y: 0 } : { x: 0, y: centre });
  });
  const extent = (side: keyof Box): number =>
    side === along ? length : Math.max(...cells.map((cell) => cell[side]));
  return { width: extent('width'), height: extent('height'), marks };
}

export function row(cells: Cell[], gap: number): Cell {
  return lined(cells, gap, 'width');
}

export function column(cells: Cell[], gap: number): Cell {
  return lined(cells, gap, 'height');
}
