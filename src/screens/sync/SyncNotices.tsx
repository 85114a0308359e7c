import type { ReactElement } from 'react';
import { useSync } from '../../hooks/useAccount';
import type { SyncNotice } from '../../store';
import { DiskFailingNotice, UnreadableNotice } from './components/StorageNotices';
import { TakenBackNotice } from './components/TakenBackNotice';
import { TwoNotesNotice } from './components/TwoNotesNotice';
import { WriteFailingNotice } from './components/WriteFailingNotice';

/** A card for each thing about sync that the user has to know or decide. */
export function SyncNotices() {
  const notices = useSync(sync => sync.notices);
  return notices.map(notice => <NoticeCard key={notice.id} notice={notice} />);
}

function NoticeCard({ notice }: { notice: SyncNotice }): ReactElement {
  switch (notice.kind) {
    case 'periodsTakenBack':
      return <TakenBackNotice {...notice} />;
    case 'writeFailing':
      return <WriteFailingNotice {...notice} />;
    case 'notesTooLong':
      return <TwoNotesNotice {...notice} />;
    case 'unreadable':
      return <UnreadableNotice {...notice} />;
    case 'diskFailing':
      return <DiskFailingNotice {...notice} />;
  }
}
