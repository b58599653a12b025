import { otherSide, type Side } from '@/games/contract';
import type { Player, Seat, Seats } from '@/types/records';

import { parseName, type NameProblem } from './names';

export interface SeatProblem {
  side: Side;
  problem: NameProblem;
}

/** Without a player, the seat of a guest who has no name yet. */
export function seatFor(player?: Player): Seat {
  return { name: player?.name ?? '', playerId: player?.id ?? null };
}

export function swapSeats({ a, b }: Seats): Seats {
  return { a: b, b: a };
}

/** Picking the profile on the other side swaps the two, so nobody plays against themselves. */
export function takeSeat(seats: Seats, side: Side, seat: Seat): Seats {
  const opposite = seat.playerId !== null && seat.playerId === seats[otherSide(side)].playerId;
  return opposite ? swapSeats(seats) : { ...seats, [side]: seat };
}

/** A guest's name follows the name rules, and differs from every profile's and the other guest's. */
export function parseSeats(typed: Seats, players: readonly Player[]): Seats | SeatProblem {
  const seats = { ...typed };
  const taken = players.map(({ name }) => name);
  for (const side of ['a', 'b'] as const) {
    if (typed[side].playerId !== null) continue;
    const result = parseName(typed[side].name, taken);
    if (!result.ok) return { side, problem: result.problem };
    seats[side] = { name: result.name, playerId: null };
    taken.push(result.name);
  }
  return seats;
}
