import { useTranslation } from 'react-i18next';

import { Text } from '@/src/components/atoms/Text';
import { Screen } from '@/src/components/blocks/Screen';
import { VideoCapture } from '@/src/components/blocks/videoCapture/VideoCapture';
import { useLocalFile } from '@/src/hooks/useLocalFile';

import { InviteEditor } from './InviteEditor';
import { MAX_INVITE_SECONDS } from './trimRange';

export function InviteVideoScreen() {
  const { t } = useTranslation();
  const [file, setFile] = useLocalFile();
  return (
    <Screen title={t('invite.title')}>
      {file ? (
        <InviteEditor file={file} onDiscard={() => setFile(undefined)} />
      ) : (
        <>
          <Text color="secondaryText">{t('invite.prompt')}</Text>
          <VideoCapture
            maxSeconds={MAX_INVITE_SECONDS}
            hasAudio
            canPick
            onCaptured={setFile}
          />
        </>
      )}
    </Screen>
  );
}
