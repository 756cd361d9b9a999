import { association } from "./association";
import { featureMark } from "./feature-mark";
import { mapping } from "./mapping";
import { marker } from "./marker";
import { poi } from "./poi";
import { pointAllocation } from "./point-allocation";
import { portfolio } from "./portfolio";
import { productCompare } from "./product-compare";
import { productRankScale } from "./product-rank-scale";
import { ranking } from "./ranking";
import { slidebar } from "./slidebar";
import { stackMatrix } from "./stack-matrix";

export const touchTypes = {
  slidebar,
  point_allocation: pointAllocation,
  ranking,
  stack_matrix: stackMatrix,
  product_compare: productCompare,
  product_rank_scale: productRankScale,
  portfolio,
  mapping,
  association,
  poi,
  feature_mark: featureMark,
  marker,
};
