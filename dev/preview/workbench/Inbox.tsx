import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { CaughtMail } from '../../mailCatcher';

const fetchMails = async () => (await axios.get<CaughtMail[]>('/api/dev/mails')).data;

export function Inbox({ onOpenLink }: { onOpenLink(link: string): void }) {
  const { data: mails = [] } = useQuery({
    queryKey: ['mails'],
    queryFn: fetchMails,
    refetchInterval: 1000,
  });
  return (
    <>
      <h2>Inbox</h2>
      {mails.length === 0 && <small>Mail to any address lands here. None is delivered.</small>}
      {mails.map(({ to, code, link }) => (
        <article key={code}>
          <span>
            {to}
            <small>
              Code <code>{code}</code>
            </small>
          </span>
          <button onClick={() => onOpenLink(link)}>Open the link</button>
        </article>
      ))}
    </>
  );
}
