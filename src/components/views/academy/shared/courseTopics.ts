import airplane from '@iconify-icons/fluent-emoji-flat/airplane';
import books from '@iconify-icons/fluent-emoji-flat/books';
import briefcase from '@iconify-icons/fluent-emoji-flat/briefcase';
import graduationCap from '@iconify-icons/fluent-emoji-flat/graduation-cap';
import house from '@iconify-icons/fluent-emoji-flat/house-with-garden';
import stethoscope from '@iconify-icons/fluent-emoji-flat/stethoscope';

import type { CourseTopic } from '@/src/api/courses';
import type { EmojiData } from '@/src/components/atoms/Emoji';

export const TOPIC_EMOJIS: Record<CourseTopic, EmojiData> = {
  general: graduationCap,
  family: house,
  health: stethoscope,
  school: books,
  work: briefcase,
  travel: airplane,
};

export const COURSE_TOPICS = Object.keys(TOPIC_EMOJIS) as CourseTopic[];
