import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import graduationCap from '@iconify-icons/fluent-emoji-flat/graduation-cap';
import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import Presentation from 'lucide-react-native/icons/presentation';

import {
  COURSE_LEVELS,
  type CourseLevel,
  fetchCourses,
} from '@/src/api/courses';
import { IconButton } from '@/src/components/atoms/IconButton';
import { SegmentedControl } from '@/src/components/atoms/SegmentedControl';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { PagedList } from '@/src/components/blocks/PagedList';
import { Screen } from '@/src/components/blocks/Screen';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useProviderAccount } from '@/src/hooks/useProviderAccount';

import { ChoiceChips } from '../shared/ChoiceChips';
import { CourseCard } from './CourseCard';

const SCOPES = ['all', 'enrolled'] as const;

export function AcademyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('all');
  const [level, setLevel] = useState<CourseLevel>();
  const profile = useProviderAccount().data?.profile;
  const isTeacher =
    profile?.status === 'approved' && profile.kinds.includes('teacher');
  const courses = usePagedQuery(
    `academy/courses/${scope}/${level ?? 'any'}`,
    (cursor) => fetchCourses({ level, enrolled: scope === 'enrolled', cursor }),
  );

  function resetFilters(): void {
    setScope('all');
    setLevel(undefined);
  }

  const isFiltered = scope !== 'all' || level !== undefined;
  return (
    <Screen
      title={t('tabs.academy')}
      isScrollable={false}
      headerActions={
        <>
          {isTeacher && (
            <IconButton
              icon={Presentation}
              label={t('teacherCourses.title')}
              onPress={() => navigation.navigate('TeacherCourses')}
            />
          )}
          <IconButton
            icon={Award}
            label={t('certificates.title')}
            onPress={() => navigation.navigate('Certificates')}
          />
        </>
      }
    >
      <SegmentedControl
        label={t('academy.scope')}
        options={SCOPES.map((value) => ({
          value,
          label: t(`academy.scope.${value}`),
        }))}
        value={scope}
        onChange={setScope}
      />
      <ChoiceChips
        label={t('academy.level')}
        choices={[undefined, ...COURSE_LEVELS]}
        getLabel={(value) => t(`academy.level.${value ?? 'any'}`)}
        value={level}
        onChange={setLevel}
      />
      <PagedList
        query={courses}
        renderItem={(summary) => <CourseCard summary={summary} />}
        empty={
          <EmptyState
            emoji={graduationCap}
            title={t(`academy.empty.${level ? 'level' : scope}`)}
            action={
              isFiltered
                ? { label: t('academy.browse'), onPress: resetFilters }
                : undefined
            }
          />
        }
      />
    </Screen>
  );
}
