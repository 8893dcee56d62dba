import { useTranslation } from 'react-i18next';

import { useLocalize } from '@/i18n/useLanguage';
import type { ConversationResponse } from '@/store/api/generated/accountApi';

import { useGrowerDescription } from '../representative/inbox/useGrowerDescription';
import { useIsRepresentative } from '../representative/useIsRepresentative';
import { useRegionContact } from '../representative/useRegionContact';

export interface OtherParty {
  /** `team` stands for the default inbox before anyone has taken the conversation. */
  kind: 'grower' | 'representative' | 'team';
  title: string;
  subtitle: string;
  person?: { name: string; photoUrl?: string | null };
}

function joinDetails(...details: string[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Who the user is writing to. Before the first message, that is the current region's contact. */
export function useOtherParty(conversation: ConversationResponse | undefined): OtherParty {
  const { t } = useTranslation();
  const localize = useLocalize();
  const isRepresentative = useIsRepresentative();
  const regionContact = useRegionContact().currentData;
  const describeGrower = useGrowerDescription();

  const contact = conversation ?? regionContact;
  const region = localize(contact?.regionName);
  if (isRepresentative && conversation) {
    const { grower } = conversation;
    return {
      kind: 'grower',
      title: grower.name,
      subtitle: describeGrower(conversation).details,
      person: grower,
    };
  }

  const person = contact?.representative;
  const role = t(
    conversation?.isOpen === false ? 'representative.formerRepresentative' : 'chat.representative',
  );
  if (person)
    return {
      kind: 'representative',
      title: person.name,
      subtitle: joinDetails(role, region),
      person,
    };
  if (!contact || conversation?.isOpen === false)
    return { kind: 'representative', title: role, subtitle: region };
  return { kind: 'team', title: t('representative.team'), subtitle: t('chat.generalContact') };
}
