"""The notifications that a provider receives about the account."""

from anamel.features.notifications.operations import LocalizedText, NotificationTemplate

APPROVED = NotificationTemplate(
    type="provider_approved",
    title=LocalizedText(ar="تم اعتماد حسابك", en="You're approved"),
    body=LocalizedText(ar="افتح لوحتك لتبدأ العمل.", en="Open your dashboard to get started."),
)
REJECTED = NotificationTemplate(
    type="provider_rejected",
    title=LocalizedText(ar="لم نقبل طلبك", en="Your application wasn't accepted"),
    body=LocalizedText(ar="السبب: {reason}", en="Reason: {reason}"),
)
SUSPENDED = NotificationTemplate(
    type="provider_suspended",
    title=LocalizedText(ar="تم إيقاف حسابك كمقدّم خدمة", en="Your provider account is suspended"),
    body=LocalizedText(ar="السبب: {reason}", en="Reason: {reason}"),
)
SWITCHED_OFF = NotificationTemplate(
    type="provider_switched_off",
    title=LocalizedText(ar="أوقفنا استقبال المكالمات", en="We paused your calls"),
    body=LocalizedText(
        ar="فاتتك مكالمتان. فعّل الاستقبال عند عودتك.",
        en="You missed two calls. Switch on again when you're back.",
    ),
)
