import type { ReactElement } from 'react';

import type { PictureId } from '@/content/pictures';
import type { Avatar } from '@/rules/players';

import { Picture } from './Picture';

const FACES: Record<Avatar, PictureId> = {
  pig: 'pig_face',
  cow: 'cow_face',
  rabbit: 'rabbit_face',
  fox: 'fox',
  cat: 'cat_face',
  dog: 'dog_face',
  chicken: 'chicken',
  frog: 'frog',
};

export function AvatarPicture({ avatar, size }: { avatar: Avatar; size: number }): ReactElement {
  return <Picture id={FACES[avatar]} size={size} />;
}
