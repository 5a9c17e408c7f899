import { useNavigation } from "@react-navigation/native";
import { can } from "@tjd/core/access/roles";
import type { Board, BoardJob } from "@tjd/core/contracts/scheduler";
import { isFinished } from "@tjd/core/jobs/states";
import { useCallback, useState, type ReactNode } from "react";
import { useUser } from "@/stores/session";
import { toast } from "@/stores/toast";
import BoardView from "./board-view";
import PlanSheet from "./plan-sheet";
import type { Choices } from "./use-choices";
import { useMoves, type Plan } from "./use-moves";

interface PlannerProps {
  board: Board;
  choices: Choices;
  search: string;
}

/** The board, with what dragging and opening its jobs does. */
export default function Planner({ board, choices, search }: PlannerProps): ReactNode {
  const navigation = useNavigation();
  const dispatches = can(useUser(), "dispatch");
  const [planning, setPlanning] = useState<{ job: BoardJob; proposed?: Plan }>();
  const moves = useMoves(board, choices.kind, (job, proposed) => setPlanning({ job, proposed }));
  const canMove = useCallback(
    (job: BoardJob) => dispatches && !isFinished(job.status),
    [dispatches],
  );
  const open = useCallback(
    (job: BoardJob) =>
      canMove(job) ? setPlanning({ job }) : navigation.navigate("OfficeJob", { jobId: job.id }),
    [canMove, navigation],
  );
  return (
    <>
      <BoardView
        board={moves.board}
        choices={choices}
        search={search}
        canMove={canMove}
        onOpen={open}
        onDrop={(job, target) => void moves.drop(job, target).catch(toast.error)}
      />
      {planning && (
        <PlanSheet
          {...planning}
          board={board}
          moves={moves}
          onClose={() => setPlanning(undefined)}
        />
      )}
    </>
  );
}
