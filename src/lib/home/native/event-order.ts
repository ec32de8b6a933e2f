import type { RawValue } from '../driver';

type Reading = { characteristicId: string; deviceId?: string; value: RawValue; sequence: number };
type Reachability = { deviceId: string; reachable: boolean; sequence: number };

export type EventOrder = {
  /** Notes the answer to a read or a write. */
  noteAnswer: (answer: Reading) => void;
  isStaleValue: (event: Reading) => boolean;
  isStaleReachability: (event: Reachability) => boolean;
};

/** Expo lets an answer overtake an earlier event. The event is stale if that answer contradicts it. */
export function createEventOrder(): EventOrder {
  const answerByCharacteristic = new Map<string, Reading>();
  const sequenceByDevice = new Map<string, number>();

  return {
    noteAnswer(answer) {
      answerByCharacteristic.set(answer.characteristicId, answer);
      if (answer.deviceId)
        sequenceByDevice.set(answer.deviceId, answer.sequence);
    },
    isStaleValue({ characteristicId, value, sequence }) {
      const answer = answerByCharacteristic.get(characteristicId);
      return answer !== undefined && answer.sequence > sequence && answer.value !== value;
    },
    isStaleReachability: ({ deviceId, reachable, sequence }) => !reachable && (sequenceByDevice.get(deviceId) ?? 0) > sequence,
  };
}
