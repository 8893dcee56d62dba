import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalize } from '@/i18n/useLanguage';
import type { ConversationResponse } from '@/store/api/generated/accountApi';
import type { Query } from '@/store/api/queries';

import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Logo } from '../common/Logo';
import { Section } from '../common/Section';

import { ConversationRow } from './ConversationRow';
import { PendingSection } from './PendingSection';

const AVATAR_SIZE = 44;

/** A grower's current and earlier conversations. Null when they have none. */
export function GrowerThreads({
  query,
}: {
  query: Query<ConversationResponse[]>;
}): ReactElement | null {
  const { t } = useTranslation();
  const conversations = query.currentData;
  if (conversations?.length === 0) return null;

  return (
    <Section title={t('representative.threads.title')}>
      {conversations ? (
        <Card className="px-3.5">
          {conversations.map((conversation, index) => (
            <Fragment key={conversation.id}>
              {index > 0 && <Divider />}
              <ThreadRow conversation={conversation} />
            </Fragment>
          ))}
        </Card>
      ) : (
        <PendingSection query={query} failureMessage={t('representative.threads.loadFailed')} />
      )}
    </Section>
  );
}

function ThreadRow({ conversation }: { conversation: ConversationResponse }): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { representative, isOpen, regionName } = conversation;
  const isTeam = !representative && isOpen;
  return (
    <ConversationRow
      conversation={conversation}
      avatar={
        isTeam ? (
          <Logo size={AVATAR_SIZE} />
        ) : (
          <Avatar
            name={representative?.name}
            photoUrl={representative?.photoUrl}
            hue={isOpen ? 'purple' : 'slate'}
            size={AVATAR_SIZE}
          />
        )
      }
      title={
        representative?.name ??
        t(isTeam ? 'representative.team' : 'representative.formerRepresentative')
      }
      details={localize(regionName)}
    />
  );
}
