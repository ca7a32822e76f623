/** The iOS usage descriptions. The keys are the complete list of what the app may ask for. */
export const usageDescriptions = {
  en: {
    NSCameraUsageDescription:
      'Anamel uses the camera to see your signing, in calls and in recordings.',
    NSMicrophoneUsageDescription:
      'Anamel uses the microphone in calls and to turn speech into text.',
    NSSpeechRecognitionUsageDescription:
      "Anamel turns a hearing person's speech into text for you.",
    NSLocationWhenInUseUsageDescription:
      'Anamel adds your location to the emergency message that you send.',
    NSPhotoLibraryUsageDescription:
      'Anamel opens the photo or video that you choose.',
    NSPhotoLibraryAddUsageDescription:
      'Anamel saves your invite video to your photos.',
  },
  ar: {
    NSCameraUsageDescription:
      'يستخدم أنامل الكاميرا ليرى إشارتك، وفي المكالمات والتسجيلات.',
    NSMicrophoneUsageDescription:
      'يستخدم أنامل الميكروفون في المكالمات ولتحويل الكلام إلى نص.',
    NSSpeechRecognitionUsageDescription:
      'يحوّل أنامل كلام الشخص السامع إلى نص لتقرأه.',
    NSLocationWhenInUseUsageDescription:
      'يضيف أنامل موقعك إلى رسالة الطوارئ التي ترسلها.',
    NSPhotoLibraryUsageDescription: 'يفتح أنامل الصورة أو الفيديو الذي تختاره.',
    NSPhotoLibraryAddUsageDescription: 'يحفظ أنامل فيديو الدعوة في صورك.',
  },
};

/** Permissions that libraries add to the Android manifest and the app does not need. */
export const blockedAndroidPermissions = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_AUDIO',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.READ_MEDIA_VIDEO',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.SCHEDULE_EXACT_ALARM',
];
