import { stayTitle } from '@rentals/engine';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WithRecord } from '../../components/WithRecord';
import { countEntered } from '../../components/scan/party.js';
import { Review } from '../../components/scan/Review';
import { Viewfinder } from '../../components/scan/Viewfinder';
import { useRecordsOf } from '../../store/index.js';

/** Goes through a party, from the camera to the form and back. Each step starts afresh. */
function PartyScan({ stay }) {
  const { t } = useTranslation('scan');
  const number = countEntered(useRecordsOf('guests', stay.id)) + 1;
  const party = stay.adults + stay.children;
  const progress = t(number <= party ? 'guestOf' : 'guest', { number, party });
  const [{ turn, result, problem, typing }, setStep] = useState({ turn: 0 });
  const go = (step) => setStep((last) => ({ ...step, turn: last.turn + 1 }));
  const shared = {
    subtitle: number === 1 ? `${progress} · ${stayTitle(stay)}` : progress,
    onRead: (read) => go({ result: read, problem }),
  };

  if (!result && !problem && !typing) {
    return (
      <Viewfinder
        {...shared}
        onProblem={(cause) => go({ problem: cause })}
        onType={() => go({ typing: true })}
      />
    );
  }
  return (
    <Review
      key={turn}
      {...shared}
      stay={stay}
      result={result}
      problem={problem}
      onNext={() => go({ problem })}
      onCamera={() => go({})}
    />
  );
}

export function ScanScreen({ route }) {
  return (
    <WithRecord type="reservations" id={route.params.reservationId}>
      {(stay) => <PartyScan stay={stay} />}
    </WithRecord>
  );
}
