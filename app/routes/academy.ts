import { AcademyEvents } from '@/src/components/views/academy/AcademyEvents';
import { CourseBuilderScreen } from '@/src/components/views/academy/builder/CourseBuilderScreen';
import { CourseFormScreen } from '@/src/components/views/academy/builder/CourseFormScreen';
import { LessonFormScreen } from '@/src/components/views/academy/builder/LessonFormScreen';
import { LiveLessonFormScreen } from '@/src/components/views/academy/builder/LiveLessonFormScreen';
import { QuizFormScreen } from '@/src/components/views/academy/builder/QuizFormScreen';
import { TeacherCoursesScreen } from '@/src/components/views/academy/builder/TeacherCoursesScreen';
import type { ItemFormParams } from '@/src/components/views/academy/builder/forms';
import { CertificateScreen } from '@/src/components/views/academy/certificate/CertificateScreen';
import { CertificatesScreen } from '@/src/components/views/academy/certificate/CertificatesScreen';
import { TeacherChatScreen } from '@/src/components/views/academy/chat/TeacherChatScreen';
import { TeacherChatsScreen } from '@/src/components/views/academy/chat/TeacherChatsScreen';
import { CourseScreen } from '@/src/components/views/academy/course/CourseScreen';
import { CourseEarningsScreen } from '@/src/components/views/academy/earnings/CourseEarningsScreen';
import { FeedbackQueueScreen } from '@/src/components/views/academy/feedback/FeedbackQueueScreen';
import { SubmissionScreen } from '@/src/components/views/academy/feedback/SubmissionScreen';
import { LessonScreen } from '@/src/components/views/academy/lesson/LessonScreen';
import { RecordSignScreen } from '@/src/components/views/academy/lesson/RecordSignScreen';
import { LiveLessonScreen } from '@/src/components/views/academy/live/LiveLessonScreen';
import { LiveRoomScreen } from '@/src/components/views/academy/live/LiveRoomScreen';
import { SignPracticeScreen } from '@/src/components/views/academy/practice/SignPracticeScreen';
import { QuizScreen } from '@/src/components/views/academy/quiz/QuizScreen';
import { RecordVideoScreen } from '@/src/components/views/academy/shared/RecordVideoScreen';
import type { RecordingRequest } from '@/src/components/views/academy/shared/recordingRequests';

import type { FeatureRoutes } from './types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Course: { courseId: string };
      Lesson: { lessonId: string };
      RecordSign: { lessonId: string };
      SignPractice: { signIds: string[] };
      Submission: { submissionId: string };
      Quiz: { quizId: string };
      Certificates: undefined;
      Certificate: { certificateId: string };
      TeacherChat: { threadId: string };
      LiveLesson: { lessonId: string };
      LiveRoom: { lessonId: string };
      TeacherCourses: undefined;
      CourseForm: { courseId?: string };
      CourseBuilder: { courseId: string };
      LessonForm: ItemFormParams;
      LiveLessonForm: ItemFormParams;
      QuizForm: ItemFormParams;
      RecordVideo: RecordingRequest;
      FeedbackQueue: undefined;
      TeacherChats: undefined;
      CourseEarnings: undefined;
    }
  }
}

export const academyRoutes: FeatureRoutes = {
  overlays: [AcademyEvents],
  screens: {
    Course: { component: CourseScreen },
    Lesson: { component: LessonScreen },
    RecordSign: { component: RecordSignScreen },
    SignPractice: { component: SignPracticeScreen },
    Submission: { component: SubmissionScreen },
    Quiz: { component: QuizScreen },
    Certificates: { component: CertificatesScreen },
    Certificate: { component: CertificateScreen },
    TeacherChat: { component: TeacherChatScreen },
    LiveLesson: { component: LiveLessonScreen },
    LiveRoom: { component: LiveRoomScreen, options: { gestureEnabled: false } },
    TeacherCourses: { component: TeacherCoursesScreen },
    CourseForm: { component: CourseFormScreen },
    CourseBuilder: { component: CourseBuilderScreen },
    LessonForm: { component: LessonFormScreen },
    LiveLessonForm: { component: LiveLessonFormScreen },
    QuizForm: { component: QuizFormScreen },
    RecordVideo: { component: RecordVideoScreen },
    FeedbackQueue: { component: FeedbackQueueScreen },
    TeacherChats: { component: TeacherChatsScreen },
    CourseEarnings: { component: CourseEarningsScreen },
  },
};
