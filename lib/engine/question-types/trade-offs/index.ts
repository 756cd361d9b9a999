import { bestWorst } from "./best-worst";
import { conjoint } from "./conjoint";

export const tradeOffTypes = { best_worst: bestWorst, conjoint };
