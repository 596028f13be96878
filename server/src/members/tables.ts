import type { AccreditationType } from '@foyer/core/members/account';
import type { RequestStatus } from '@foyer/core/members/contacts';

/** Times are milliseconds since 1970. */
export interface MemberTables {
  accounts: { id: string; email: string; password_hash: string | null; created_at: number };
  accreditations: {
    account_id: string;
    edition: number;
    name: string;
    company: string;
    type: AccreditationType;
    /** Null until the invitation has been sent. */
    invited_at: number | null;
    revoked_at: number | null;
  };
  tokens: { hash: string; account_id: string; purpose: 'signIn' | 'password'; expires_at: number };
  /** Rate limits, counted under a hash of what they limit. */
  attempts: { key: string; count: number; expires_at: number };
  /** A member who never saved a profile has no row. */
  profiles: {
    account_id: string;
    display_name: string;
    company: string;
    role: string;
    bio: string;
    /** As a JSON list. */
    categories: string;
    visible: 0 | 1;
    phone: string;
    updated_at: number;
    sort_key: string;
    company_key: string;
    search_text: string;
  };
  /** The directory's substring index: see `profiles/searchIndex.ts`. */
  profile_terms: { term: string; account_id: string };
  photos: { account_id: string; version: string; bytes: Buffer };
  /** At most one row for any two members. */
  contact_requests: {
    id: string;
    pair: string;
    from_id: string;
    to_id: string;
    message: string;
    reply: string;
    status: RequestStatus;
    created_at: number;
    active_at: number;
    message_count: number;
  };
  /** These two outlive a deleted profile, so that deleting it lifts no block and no limit. */
  blocks: { blocker_id: string; blocked_id: string };
  sent_requests: { account_id: string; sent_at: number };
  messages: {
    thread_id: string;
    position: number;
    id: string;
    client_id: string | null;
    sender_id: string;
    body: string;
    sent_at: number;
    read_at: number | null;
  };
  sales: {
    edition: number;
    film_id: string;
    company: string;
    contact: string;
    /** As JSON lists. */
    territories: string;
    rights: string;
    screener: 0 | 1;
  };
}
