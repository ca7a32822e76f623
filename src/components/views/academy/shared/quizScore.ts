/** Rounds down, so that a failing score never reads as the pass mark. */
export function getScorePercent(score: {
  correctCount: number;
  questionCount: number;
}): number {
  return Math.floor((score.correctCount * 100) / score.questionCount);
}
