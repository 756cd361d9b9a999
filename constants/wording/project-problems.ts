import type { ProjectProblem } from "@/lib/db/project.types";

import { defineWording } from "./define-wording";
import { formatBytes } from "./formats";

const fileTroubles = defineWording({
  connection: {
    en: "The connection failed while {name} was downloading. Update again to carry on.",
    de: "Die Verbindung brach beim Laden von {name} ab. Aktualisieren Sie erneut, um fortzufahren.",
    es: "La conexión falló al descargar {name}. Vuelva a actualizar para continuar.",
    fr: "La connexion a été coupée pendant le téléchargement de {name}. Actualisez à nouveau pour continuer.",
    ar: "انقطع الاتصال أثناء تنزيل {name}. حدّث مجددًا للمتابعة.",
  },
  "web-page": {
    en: "A web page came instead of {name}. If this Wi-Fi has a login page, fill it in and update again. If not, tell your project host.",
    de: "Statt {name} kam eine Webseite. Hat dieses WLAN eine Anmeldeseite, füllen Sie sie aus und aktualisieren Sie erneut. Sonst informieren Sie die Projektleitung.",
    es: "Llegó una página web en lugar de {name}. Si este wifi tiene una página de acceso, rellénela y vuelva a actualizar. Si no, avise al responsable del proyecto.",
    fr: "Une page web est arrivée à la place de {name}. Si ce Wi-Fi a une page de connexion, remplissez-la et actualisez à nouveau. Sinon, prévenez le responsable du projet.",
    ar: "وصلت صفحة ويب بدلًا من {name}. إذا كان لهذه الشبكة صفحة دخول فاملأها وحدّث مجددًا، وإلا فأبلغ مسؤول المشروع.",
  },
  missing: {
    en: "The file {name} was not found. Please tell your project host.",
    de: "Die Datei {name} wurde nicht gefunden. Bitte informieren Sie die Projektleitung.",
    es: "No se encontró el archivo {name}. Avise al responsable del proyecto.",
    fr: "Le fichier {name} est introuvable. Veuillez prévenir le responsable du projet.",
    ar: "لم يُعثر على الملف {name}. يرجى إبلاغ مسؤول المشروع.",
  },
  forbidden: {
    en: "The server refused to hand over {name}. Please tell your project host.",
    de: "Der Server verweigert den Zugriff auf {name}. Bitte informieren Sie die Projektleitung.",
    es: "El servidor denegó el acceso a {name}. Avise al responsable del proyecto.",
    fr: "Le serveur a refusé l’accès à {name}. Veuillez prévenir le responsable du projet.",
    ar: "رفض الخادم تسليم {name}. يرجى إبلاغ مسؤول المشروع.",
  },
  "too-large": {
    en: "The file {name} is over the limit of 100 MB. Please tell your project host.",
    de: "Die Datei {name} überschreitet die Grenze von 100 MB. Bitte informieren Sie die Projektleitung.",
    es: "El archivo {name} supera el límite de 100 MB. Avise al responsable del proyecto.",
    fr: "Le fichier {name} dépasse la limite de 100 Mo. Veuillez prévenir le responsable du projet.",
    ar: "يتجاوز الملف {name} الحد البالغ 100 ميغابايت. يرجى إبلاغ مسؤول المشروع.",
  },
  "not-https": {
    en: "This device cannot load {name}, because its address begins with http:// and not https://. Please tell your project host.",
    de: "Dieses Gerät kann {name} nicht laden, weil die Adresse mit http:// statt https:// beginnt. Bitte informieren Sie die Projektleitung.",
    es: "Este dispositivo no puede cargar {name}, porque su dirección empieza por http:// y no por https://. Avise al responsable del proyecto.",
    fr: "Cet appareil ne peut pas charger {name}, car son adresse commence par http:// et non par https://. Veuillez prévenir le responsable du projet.",
    ar: "لا يستطيع هذا الجهاز تحميل {name} لأن عنوانه يبدأ بـ http وليس https. يرجى إبلاغ مسؤول المشروع.",
  },
  server: {
    en: "The server that holds {name} has a fault. Update again later.",
    de: "Der Server mit {name} hat eine Störung. Aktualisieren Sie später erneut.",
    es: "El servidor que aloja {name} tiene un fallo. Vuelva a actualizar más tarde.",
    fr: "Le serveur qui héberge {name} est en panne. Actualisez plus tard.",
    ar: "في الخادم الذي يحفظ {name} عطل. حدّث لاحقًا.",
  },
  damaged: {
    en: "The file {name} arrived damaged. Update again, and tell your project host if that does not help.",
    de: "Die Datei {name} kam beschädigt an. Aktualisieren Sie erneut. Hilft das nicht, informieren Sie die Projektleitung.",
    es: "El archivo {name} llegó dañado. Vuelva a actualizar y, si no se arregla, avise al responsable del proyecto.",
    fr: "Le fichier {name} est arrivé endommagé. Actualisez à nouveau et, si cela ne suffit pas, prévenez le responsable du projet.",
    ar: "وصل الملف {name} تالفًا. حدّث مجددًا، وأبلغ مسؤول المشروع إن لم يُفد ذلك.",
  },
});

const wording = defineWording({
  invalid: {
    en: {
      one: "The questionnaire has a fault. Give your project host this: {error}",
      other: "The questionnaire has {count} faults. Give your project host the first: {error}",
    },
    de: {
      one: "Der Fragebogen hat einen Fehler. Nennen Sie ihn der Projektleitung: {error}",
      other: "Der Fragebogen hat {count} Fehler. Nennen Sie der Projektleitung den ersten: {error}",
    },
    es: {
      one: "El cuestionario tiene un error. Comuníquelo al responsable del proyecto: {error}",
      other:
        "El cuestionario tiene {count} errores. Comunique el primero al responsable del proyecto: {error}",
    },
    fr: {
      one: "Le questionnaire contient une erreur. Transmettez-la au responsable du projet : {error}",
      other:
        "Le questionnaire contient {count} erreurs. Transmettez la première au responsable du projet : {error}",
    },
    ar: "عدد الأخطاء في الاستبيان: {count}. أبلغ مسؤول المشروع بهذا الخطأ: {error}",
  },
  "needs-newer-app": {
    en: "This questionnaire needs a newer Fieldlark. Update the app, then update projects.",
    de: "Dieser Fragebogen braucht ein neueres Fieldlark. Aktualisieren Sie die App und dann die Projekte.",
    es: "Este cuestionario necesita un Fieldlark más reciente. Actualice la aplicación y después los proyectos.",
    fr: "Ce questionnaire exige un Fieldlark plus récent. Mettez l’application à jour, puis actualisez les projets.",
    ar: "يحتاج هذا الاستبيان إلى إصدار أحدث من Fieldlark. حدّث التطبيق ثم حدّث المشاريع.",
  },
  "being-edited": {
    en: "The project was being changed just as it downloaded. Update again.",
    de: "Das Projekt wurde während des Ladens geändert. Aktualisieren Sie erneut.",
    es: "El proyecto se modificó durante la descarga. Vuelva a actualizar.",
    fr: "Le projet a été modifié pendant son téléchargement. Actualisez à nouveau.",
    ar: "عُدّل المشروع أثناء تنزيله. حدّث مجددًا.",
  },
  "id-taken": {
    en: "Another company has already used this project. Ask your project host to publish it under a new id.",
    de: "Eine andere Firma hat dieses Projekt bereits verwendet. Bitten Sie die Projektleitung, es unter einer neuen ID zu veröffentlichen.",
    es: "Otra empresa ya ha usado este proyecto. Pida al responsable del proyecto que lo publique con un identificador nuevo.",
    fr: "Une autre société a déjà utilisé ce projet. Demandez au responsable du projet de le publier sous un nouvel identifiant.",
    ar: "سبق أن استخدمت شركة أخرى هذا المشروع. اطلب من مسؤول المشروع نشره بمعرّف جديد.",
  },
  "no-space": {
    en: "It needs {size} more free space. Delete sent local data in Settings, or free some space, and update again.",
    de: "Es fehlen {size} freier Speicher. Löschen Sie gesendete Daten in den Einstellungen oder geben Sie Speicher frei, und aktualisieren Sie erneut.",
    es: "Necesita {size} más de espacio libre. Elimine los datos ya enviados en Ajustes, o libere espacio, y vuelva a actualizar.",
    fr: "Il manque {size} d’espace libre. Supprimez les données envoyées dans Réglages, ou libérez de l’espace, puis actualisez à nouveau.",
    ar: "يحتاج إلى {size} من المساحة الإضافية. احذف البيانات المحلية المرسلة من «الإعدادات» أو وفّر بعض المساحة، ثم حدّث مجددًا.",
  },
  "not-saved": {
    en: "It could not be saved on this device. Delete sent local data in Settings, or free some space, and update again.",
    de: "Es konnte auf diesem Gerät nicht gespeichert werden. Löschen Sie gesendete Daten in den Einstellungen oder geben Sie Speicher frei, und aktualisieren Sie erneut.",
    es: "No se pudo guardar en este dispositivo. Elimine los datos ya enviados en Ajustes, o libere espacio, y vuelva a actualizar.",
    fr: "Il n’a pas pu être enregistré sur cet appareil. Supprimez les données envoyées dans Réglages, ou libérez de l’espace, puis actualisez à nouveau.",
    ar: "تعذّر حفظه على هذا الجهاز. احذف البيانات المحلية المرسلة من «الإعدادات» أو وفّر بعض المساحة، ثم حدّث مجددًا.",
  },
});

/** "poster.jpg" from a path or a web address. */
export function fileNameOf(ref: string): string {
  const name = ref
    .replace(/\/*([?#].*)?$/, "")
    .split("/")
    .at(-1);
  return name ? name.replaceAll("%20", " ") : ref;
}

export function describeProjectProblem(problem: ProjectProblem): string {
  switch (problem.kind) {
    case "invalid":
      return wording.invalid({ count: problem.errorCount, error: problem.firstError });
    case "file":
      return fileTroubles[problem.trouble]({ name: fileNameOf(problem.ref) });
    case "no-space":
      return wording["no-space"]({ size: formatBytes(problem.missingBytes) });
    default:
      return wording[problem.kind];
  }
}
