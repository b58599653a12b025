// Released. Its values are written out so that a change to the rules cannot alter it.
export const FIRST_SCHEMA = `
CREATE TABLE players (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL UNIQUE CHECK (name <> ''),
  avatar TEXT NOT NULL
    CHECK (avatar IN ('pig', 'cow', 'rabbit', 'fox', 'cat', 'dog', 'chicken', 'frog')),
  createdAt INTEGER NOT NULL,
  gritPoints INTEGER NOT NULL DEFAULT 0 CHECK (gritPoints >= 0),
  totalStars INTEGER NOT NULL DEFAULT 0 CHECK (totalStars >= 0),
  isActive INTEGER NOT NULL DEFAULT 0 CHECK (isActive IN (0, 1))
);

CREATE TABLE worlds (
  key TEXT PRIMARY KEY NOT NULL,
  starsToUnlock INTEGER NOT NULL CHECK (starsToUnlock >= 0)
);
INSERT INTO worlds VALUES
  ('schoolhouse', 0), ('cornfield', 0), ('garden', 6), ('pond', 12), ('barn', 18);

CREATE TABLE unlocked_places (
  playerId TEXT NOT NULL REFERENCES players ON DELETE CASCADE,
  worldKey TEXT NOT NULL REFERENCES worlds,
  unlockedAt INTEGER NOT NULL,
  PRIMARY KEY (playerId, worldKey)
);

CREATE TABLE met_types (
  playerId TEXT NOT NULL REFERENCES players ON DELETE CASCADE,
  puzzleType TEXT NOT NULL,
  PRIMARY KEY (playerId, puzzleType)
);

CREATE TABLE workbooks (
  id TEXT PRIMARY KEY NOT NULL,
  playerId TEXT NOT NULL REFERENCES players ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('starter', 'world')),
  worldKey TEXT REFERENCES worlds CHECK ((worldKey IS NULL) = (kind = 'starter')),
  difficulty INTEGER NOT NULL DEFAULT 1 CHECK (difficulty BETWEEN 1 AND 5),
  strongPages INTEGER NOT NULL DEFAULT 0 CHECK (strongPages >= 0),
  hardPages INTEGER NOT NULL DEFAULT 0 CHECK (hardPages >= 0),
  stars INTEGER NOT NULL DEFAULT 0 CHECK (stars >= 0),
  UNIQUE (playerId, worldKey)
);

CREATE TABLE pages (
  id TEXT PRIMARY KEY NOT NULL,
  workbookId TEXT NOT NULL REFERENCES workbooks ON DELETE CASCADE,
  "index" INTEGER NOT NULL CHECK ("index" >= 0),
  puzzleType TEXT NOT NULL,
  seed TEXT NOT NULL,
  difficulty INTEGER NOT NULL DEFAULT 1 CHECK (difficulty BETWEEN 1 AND 5),
  state TEXT NOT NULL DEFAULT 'new' CHECK (state IN ('new', 'in_progress', 'done')),
  stars INTEGER NOT NULL DEFAULT 0 CHECK (stars BETWEEN 0 AND 3),
  hintsUsed INTEGER NOT NULL DEFAULT 0 CHECK (hintsUsed BETWEEN 0 AND 3),
  wrongChecks INTEGER NOT NULL DEFAULT 0 CHECK (wrongChecks >= 0),
  isFree INTEGER NOT NULL CHECK (isFree IN (0, 1)),
  updatedAt INTEGER NOT NULL,
  progressJson TEXT NOT NULL DEFAULT '',
  UNIQUE (workbookId, "index")
);
CREATE INDEX pages_by_state ON pages (workbookId, state, "index");

CREATE TABLE grit_events (
  id TEXT PRIMARY KEY NOT NULL,
  playerId TEXT NOT NULL REFERENCES players ON DELETE CASCADE,
  pageId TEXT REFERENCES pages ON DELETE SET NULL,
  reason TEXT NOT NULL CHECK (reason IN
    ('solved', 'retried_after_mistake', 'used_hint_then_solved', 'returned_to_page')),
  points INTEGER NOT NULL CHECK (points > 0),
  at INTEGER NOT NULL
);
CREATE INDEX grit_events_by_player ON grit_events (playerId);
CREATE INDEX grit_events_by_page ON grit_events (pageId);

CREATE TABLE family_games (
  id TEXT PRIMARY KEY NOT NULL,
  gameKind TEXT NOT NULL CHECK (gameKind IN ('ultimate_ttt', 'memory', 'dots_boxes', 'four_row')),
  playerA TEXT NOT NULL,
  playerB TEXT NOT NULL,
  playerAId TEXT REFERENCES players ON DELETE CASCADE,
  playerBId TEXT REFERENCES players ON DELETE CASCADE,
  stateJson TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'playing' CHECK (status IN ('playing', 'finished')),
  winner TEXT CHECK (winner IN ('a', 'b', 'draw'))
);

CREATE TABLE entitlement (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  active INTEGER NOT NULL CHECK (active IN (0, 1)),
  productId TEXT NOT NULL,
  expiresAt INTEGER,
  lastCheckedAt INTEGER NOT NULL
);

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  musicOn INTEGER NOT NULL DEFAULT 1 CHECK (musicOn IN (0, 1)),
  soundOn INTEGER NOT NULL DEFAULT 1 CHECK (soundOn IN (0, 1)),
  activePlayerId TEXT REFERENCES players ON DELETE SET NULL,
  sessionStartedAt INTEGER NOT NULL DEFAULT 0,
  lastSeenAt INTEGER NOT NULL DEFAULT 0,
  gateWrongAnswers INTEGER NOT NULL DEFAULT 0 CHECK (gateWrongAnswers >= 0),
  gateLockedUntil INTEGER
);
INSERT INTO settings (id) VALUES (1);

-- Totals follow their parts here, so no write can leave the two apart.
CREATE TRIGGER total_grit AFTER INSERT ON grit_events BEGIN
  UPDATE players SET gritPoints = gritPoints + NEW.points WHERE id = NEW.playerId;
END;
CREATE TRIGGER total_stars AFTER UPDATE OF stars ON pages BEGIN
  UPDATE players SET totalStars = totalStars + NEW.stars - OLD.stars
  WHERE id = (SELECT playerId FROM workbooks WHERE id = NEW.workbookId);
END;
CREATE TRIGGER active_player AFTER UPDATE OF activePlayerId ON settings BEGIN
  UPDATE players SET isActive = (id IS NEW.activePlayerId);
END;
`;
