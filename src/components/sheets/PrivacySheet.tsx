import { Platform } from 'react-native';
import { Paragraph } from './Paragraph';
import { Sheet } from './Sheet';

export function PrivacySheet() {
  return (
    <Sheet title="Privacy">
      <Paragraph title="Your data stays on this phone">
        Boond has no account and no server. Your plans, SIPs and questions are stored on this phone,
        and Boond sends them nowhere unless you share a card, a table or a backup.
      </Paragraph>
      {Platform.OS === 'ios' && (
        <Paragraph title="iPhone backups">
          If you back up this iPhone to iCloud or a computer, iOS includes Boond’s data. You can
          leave Boond out in your iCloud Backup settings.
        </Paragraph>
      )}
      <Paragraph title="Ads">
        The free version shows built-in ads for Boond Pro. If you allow personalised ads, the number
        of plans and SIPs you keep decides which one you see. That choice is made on this phone.
      </Paragraph>
      <Paragraph title="Purchases">
        Your app store handles the payment. Boond only learns whether you own Pro.
      </Paragraph>
      {Platform.OS === 'android' && (
        <Paragraph title="This phone’s AI model">
          If you turn it on, Google’s ML Kit sends Google diagnostics such as device details,
          identifiers, timings and error codes, but never your questions or answers.
        </Paragraph>
      )}
      <Paragraph title="Deleting">
        Your data is kept until you use Delete all data in Settings, or uninstall Boond.
      </Paragraph>
    </Sheet>
  );
}
