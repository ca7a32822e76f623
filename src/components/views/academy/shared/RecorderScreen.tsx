import { type ComponentProps, useEffect, useState } from 'react';

import { useIsFocused, useNavigation } from '@react-navigation/native';

import { DiscardGuard } from '@/src/components/blocks/DiscardGuard';
import { Screen } from '@/src/components/blocks/Screen';
import { VideoRecorder } from '@/src/components/blocks/VideoRecorder';

type RecorderScreenProps = ComponentProps<typeof VideoRecorder> & {
  title: string;
};

/** Closes once `onUploaded` resolves, and asks before a clip that was not sent is abandoned. */
export function RecorderScreen({
  title,
  onUploaded,
  ...recorderProps
}: RecorderScreenProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isSent, setIsSent] = useState(false);

  // Leaves only after the render that lifts the guard.
  useEffect(() => {
    if (isSent && isFocused) {
      navigation.goBack();
    }
  }, [isSent, isFocused, navigation]);

  return (
    <Screen title={title}>
      <VideoRecorder
        {...recorderProps}
        onUploaded={async (media) => {
          await onUploaded(media);
          setIsSent(true);
        }}
      >
        <DiscardGuard isDirty={!isSent} />
      </VideoRecorder>
    </Screen>
  );
}
