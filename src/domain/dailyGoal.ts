interface GoalProgress {
  /** 0 to 1. */
  fraction: number;
  /** Whole minutes, rounded up. Zero once the goal is reached. */
  remainingMin: number;
}

export function calculateGoalProgress(playedMin: number, dailyGoalMin: number): GoalProgress {
  return {
    fraction: Math.min(1, playedMin / dailyGoalMin),
    remainingMin: Math.max(0, Math.ceil(dailyGoalMin - playedMin)),
  };
}
