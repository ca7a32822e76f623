from anamel.core.realtime import ServerEvent
from anamel.features.contributions.schemas import CampaignUpdateSchema, ContributionUpdateSchema

campaign_update_event = ServerEvent("campaign:update", CampaignUpdateSchema)
contribution_update_event = ServerEvent("contribution:update", ContributionUpdateSchema)
