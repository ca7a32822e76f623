import { useTranslation } from 'react-i18next';

import { openSettings } from 'expo-linking';
import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';

import { ApiError, hasErrorCode } from '@/src/api/errors';
import { fetchInviteRender } from '@/src/api/invites';
import { type MediaLink, getMediaUrl } from '@/src/api/media';
import { Button } from '@/src/components/atoms/Button';
import { Notice } from '@/src/components/atoms/Notice';
import { ButtonRow } from '@/src/components/blocks/ButtonRow';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { VideoPlayer } from '@/src/components/blocks/VideoPlayer';
import { getDeviceAdapters } from '@/src/device/adapters';
import type { LocalFile } from '@/src/device/media/types';
import { useAction } from '@/src/hooks/useAction';
import { useLocalFile } from '@/src/hooks/useLocalFile';
import { showToast } from '@/src/store/toastStore';

interface InviteResultProps {
  renderId: string;
  video: MediaLink;
  onRestart: () => void;
}

export function InviteResult({
  renderId,
  video,
  onRestart,
}: InviteResultProps) {
  const { t } = useTranslation();
  const { media } = getDeviceAdapters();
  const [downloadedFile, setDownloadedFile] = useLocalFile();

  async function downloadVideo(): Promise<LocalFile> {
    if (downloadedFile) {
      return downloadedFile;
    }
    // The signed URL in `video` may have expired while the screen was open.
    const { url } = (await fetchInviteRender(renderId)).video ?? video;
    const file = await media
      .downloadFile(getMediaUrl(url), 'anamel-invite.mp4')
      .catch((error: unknown) => {
        throw new ApiError({ code: 'network_error', message: String(error) });
      });
    setDownloadedFile(file);
    return file;
  }

  const sharing = useAction(async () =>
    media.shareVideo(await downloadVideo()),
  );
  const saving = useAction(async () => {
    if (!(await media.saveVideoToLibrary(await downloadVideo()))) {
      throw new ApiError({
        code: 'library_denied',
        message: 'The media library permission was denied',
      });
    }
    showToast(t('invite.saved'));
  });

  return (
    <>
      <Notice tone="success" message={t('invite.ready')} />
      <VideoPlayer
        source={video}
        isAutoPlaying
        style={{ flexGrow: 1 }}
        videoStyle={{ flexGrow: 1, minHeight: 220 }}
      />
      <ErrorNotice error={sharing.error ?? saving.error} />
      {hasErrorCode(saving.error, 'library_denied') && (
        <Button
          variant="neutral"
          label={t('common.openSettings')}
          onPress={() => openSettings()}
        />
      )}
      <ButtonRow>
        <Button
          grow
          icon={Share2}
          label={t('invite.share')}
          disabled={saving.isPending}
          isLoading={sharing.isPending}
          onPress={() => sharing.run()}
        />
        <Button
          grow
          variant="outline"
          icon={Download}
          label={t('common.save')}
          disabled={sharing.isPending}
          isLoading={saving.isPending}
          onPress={() => saving.run()}
        />
      </ButtonRow>
      <Button variant="link" label={t('invite.restart')} onPress={onRestart} />
    </>
  );
}
