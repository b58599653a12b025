import type { Frame } from '@/components/Measured';
import type { PadFrame } from '@/components/NumberPad';
import { COLUMN_WIDTH } from '@/config/layout';
import { space } from '@/config/spacing';

/** At its least, two rows of keys that are big enough for a thumb. */
const WIDE_PAD_HEIGHT = { least: 102, most: 170 };
const TALL_PAD_HEIGHT = 440;

interface Layout {
  sheet: Frame;
  pad: PadFrame;
  gap: number;
}

function beside({ width, height }: Frame): Layout {
  const gap = space.xxl;
  const padHeight = Math.min(height, TALL_PAD_HEIGHT);
  const padWidth = Math.min(padHeight * 0.8, width / 3);
  return {
    sheet: { width: Math.min(width - gap - padWidth, height * 1.45), height },
    pad: { shape: 'tall', width: padWidth, height: padHeight },
    gap,
  };
}

function stacked({ width, height }: Frame, withPad: boolean): Layout {
  const gap = Math.round(height / 55);
  const { least, most } = WIDE_PAD_HEIGHT;
  const padHeight = Math.min(Math.max(least, height * 0.21), most, height * 0.3);
  const room = withPad ? height - gap - padHeight : height;
  return {
    sheet: { width, height: Math.min(room, width * 1.2) },
    pad: { shape: 'wide', width, height: padHeight },
    gap,
  };
}

/** The pad lies under the sheet, or stands beside it where there is room. */
export function layOut(frame: Frame, withPad: boolean): Layout {
  const sideways = frame.width > Math.max(COLUMN_WIDTH, frame.height) * 1.3;
  return sideways ? beside(frame) : stacked(frame, withPad);
}
