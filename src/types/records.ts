import type { Side } from '@/games/contract';
import type { GameKind } from '@/games/registry';
import type { Difficulty } from '@/puzzles/contract';
import type { PlaySession } from '@/rules/breaks';
import type { GateGuard } from '@/rules/gate';
import type { Effort } from '@/rules/grit';
import type { Avatar } from '@/rules/players';
import type { WorkbookKey } from '@/rules/workbooks';
import type { PuzzleType, WorldKey } from '@/rules/worlds';

// Every time is in milliseconds since 1970.

export interface Player {
  id: string;
  name: string;
  avatar: Avatar;
}

export interface Workbook {
  id: string;
  difficulty: Difficulty;
  /** A world's stars include those of its Starter pages. */
  stars: number;
  pageCount: number;
  firstNewIndex: number | null;
  firstStartedIndex: number | null;
}

/** All that the map knows of one player. Its size does not grow with play. */
export interface Standing {
  playerId: string;
  totalStars: number;
  gritPoints: number;
  unlocked: WorldKey[];
  /** The types whose How to play card this player has been shown. */
  metTypes: PuzzleType[];
  workbooks: Record<WorkbookKey, Workbook>;
}

export type PageState = 'new' | 'in_progress' | 'done';

export interface PageSummary {
  index: number;
  puzzleType: PuzzleType;
  state: PageState;
  stars: number;
}

export interface Page extends PageSummary, Effort {
  id: string;
  workbookId: string;
  seed: string;
  /** Fixed when the page is first opened. */
  difficulty: Difficulty;
}

export interface Settings extends GateGuard, PlaySession {
  musicOn: boolean;
  soundOn: boolean;
}

/** One side of a family game: a profile, or a guest who has only a name. */
export interface Seat {
  name: string;
  playerId: string | null;
}

export type Seats = Record<Side, Seat>;

export interface FamilyGame {
  id: string;
  gameKind: GameKind;
  seats: Seats;
  stateJson: string;
}
