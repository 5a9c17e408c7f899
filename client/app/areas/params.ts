import type { AccountsParams } from "@/app/(screens)/accounts/params";
import type { AlertsParams } from "@/app/(screens)/alerts/params";
import type { AuditParams } from "@/app/(screens)/audit/params";
import type { ChecklistsParams } from "@/app/(screens)/checklists/params";
import type { ComplianceParams } from "@/app/(screens)/compliance/params";
import type { DeliveriesParams } from "@/app/(screens)/deliveries/params";
import type { FatigueParams } from "@/app/(screens)/fatigue/params";
import type { GpsParams } from "@/app/(screens)/gps/params";
import type { HeldWorkParams } from "@/app/(screens)/held-work/params";
import type { InductionsParams } from "@/app/(screens)/inductions/params";
import type { JobsParams } from "@/app/(screens)/jobs/params";
import type { LoadsParams } from "@/app/(screens)/loads/params";
import type { PartnersParams } from "@/app/(screens)/partners/params";
import type { ReadBackParams } from "@/app/(screens)/read-back/params";
import type { ReportsParams } from "@/app/(screens)/reports/params";
import type { ShiftsParams } from "@/app/(screens)/shifts/params";
import type { SyncParams } from "@/app/(screens)/sync/params";
import type { VehiclesParams } from "@/app/(screens)/vehicles/params";
import type { TabsParams } from "@/app/(tabs)/params";

// Types `useNavigation()`, `useLinkProps()` and `ScreenName` everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList
      extends
        AccountsParams,
        AlertsParams,
        AuditParams,
        ChecklistsParams,
        ReadBackParams,
        ComplianceParams,
        DeliveriesParams,
        FatigueParams,
        GpsParams,
        HeldWorkParams,
        InductionsParams,
        JobsParams,
        LoadsParams,
        PartnersParams,
        ReportsParams,
        ShiftsParams,
        SyncParams,
        TabsParams,
        VehiclesParams {}
  }
}
