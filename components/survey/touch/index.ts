import type { touchTypes } from "@/lib/engine/question-types/touch";

import type { QuestionTable } from "../question.types";
import { AssociationQuestion, AssociationReview } from "./association-question";
import { FeatureMarkQuestion, FeatureMarkReview } from "./feature-mark-question";
import { MappingQuestion, MappingReview } from "./mapping-question";
import { MarkerQuestion, MarkerReview } from "./marker-question";
import { PoiQuestion, PoiReview } from "./poi-question";
import { PointAllocationQuestion, PointAllocationReview } from "./point-allocation-question";
import { ProductScaleQuestion, ProductScaleReview } from "./product-scale-question";
import { RankingQuestion, RankingReview } from "./ranking-question";
import { SlidebarQuestion, SlidebarReview } from "./slidebar-question";
import { StackMatrixQuestion, StackMatrixReview } from "./stack-matrix-question";

export const touchComponents: QuestionTable<keyof typeof touchTypes> = {
  slidebar: { Input: SlidebarQuestion, Review: SlidebarReview },
  point_allocation: { Input: PointAllocationQuestion, Review: PointAllocationReview },
  ranking: { Input: RankingQuestion, Review: RankingReview },
  stack_matrix: { Input: StackMatrixQuestion, Review: StackMatrixReview },
  product_compare: { Input: ProductScaleQuestion, Review: ProductScaleReview, wide: true },
  product_rank_scale: { Input: ProductScaleQuestion, Review: ProductScaleReview, wide: true },
  portfolio: { Input: MappingQuestion, Review: MappingReview, wide: true },
  mapping: { Input: MappingQuestion, Review: MappingReview, wide: true },
  association: { Input: AssociationQuestion, Review: AssociationReview, wide: true },
  poi: { Input: PoiQuestion, Review: PoiReview, wide: true },
  feature_mark: { Input: FeatureMarkQuestion, Review: FeatureMarkReview, wide: true },
  marker: {
    Input: MarkerQuestion,
    Review: MarkerReview,
    wide: ({ mediaRefs }) => mediaRefs.length > 0,
  },
};
