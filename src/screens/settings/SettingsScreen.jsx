import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SectionHeader from '../../components/common/SectionHeader';
import Typography from '../../components/common/Typography';
import DataSettings from '../../components/settings/DataSettings';
import NotificationBanner from '../../components/settings/NotificationBanner';
import ReminderSettings from '../../components/settings/ReminderSettings';
import SubscriptionSettings from '../../components/settings/SubscriptionSettings';
import { TEXT_PAGES } from '../../content/textPages';
import { useServices } from '../../context/ServicesContext';

/** The subscription, reminders, the user's data and the text pages. */
export default function SettingsScreen({ navigation }) {
  const { appInfo } = useServices();

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <SubscriptionSettings />

      <SectionHeader title="Reminders" />
      <NotificationBanner />
      <ReminderSettings />

      <DataSettings />

      <SectionHeader title="About" />
      <RowGroup>
        {Object.entries(TEXT_PAGES).map(([page, { icon, title }]) => (
          <ListRow
            key={page}
            icon={icon}
            title={title}
            onPress={() => navigation.navigate('TextPage', { page })}
          />
        ))}
      </RowGroup>

      <RowGroup>
        <ListRow
          tone="error"
          icon="trash-can-outline"
          title="Erase all my data"
          onPress={() => navigation.navigate('Erase')}
        />
      </RowGroup>
      <Typography variant="caption" color="onSurfaceVariant" align="center">
        Whorl {appInfo.getVersion()}
      </Typography>
    </Screen>
  );
}
