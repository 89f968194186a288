import { createContext, useContext, useEffect, useId, useState } from 'react';
import { useAge } from '@/data';
import { formatSince } from '@/format';
import { Copy } from '../basics/Copy';

type Report = (part: string, at: number | undefined) => void;

/** The parts of a page report the age of what they show, and the page states the oldest, once. */
export const AgeReports = createContext<Report | undefined>(undefined);

export function useReportAge(data: unknown): void {
  const report = useContext(AgeReports);
  const part = useId();
  const at = useAge(data);
  useEffect(() => {
    if (!at) return;
    report?.(part, at);
    return () => report?.(part, undefined);
  }, [report, part, at]);
}

export function useOldestAge(shows: unknown) {
  const [ages, setAges] = useState<Record<string, number | undefined>>({});
  const [report] = useState<Report>(
    () => (part: string, at?: number) => setAges((known) => ({ ...known, [part]: at })),
  );
  const times = [useAge(shows), ...Object.values(ages)].filter((at) => at !== undefined);
  return { report, oldest: times.length > 0 ? Math.min(...times) : undefined };
}

const wordsFor = (at: number) => `Updated ${formatSince(new Date(at).toISOString()).replace('Just', 'just')}`;

export function DataAge({ at, center }: { at: number; center: boolean }) {
  const [words, setWords] = useState(() => wordsFor(at));
  useEffect(() => {
    const timer = setInterval(() => setWords(wordsFor(at)), 30_000);
    return () => clearInterval(timer);
  }, [at]);
  return (
    <Copy variant="caption" muted center={center} numberOfLines={1} maxFontSizeMultiplier={1.3}>
      {words}
    </Copy>
  );
}
