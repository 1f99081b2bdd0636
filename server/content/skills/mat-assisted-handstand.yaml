name: Spotted handstand
japaneseName: 補助倒立
japaneseReading: ほじょとうりつ
taskGroup: handstands
position: 3
stage: elementary-5-6
preparatorySkillIds: [mat-wall-handstand, mat-wall-walk]
explanation: >-
  Your partner stands beside the spot where your hands will go and tells you when they are ready.
  Lunge, plant your hands under your shoulders and swing your back leg up. Your partner catches it
  by the thigh, and your other leg joins it. Because they look after the balance, you can think
  about your shape. Push tall, watch your hands and squeeze your legs together. Stacked in one
  line, your body feels light. Come down one foot at a time.
keyPoints:
  - text: Lunge with your arms beside your ears.
    keyframe: lunge
  - text: Plant your hands shoulder-width apart on locked elbows.
    keyframe: hands down
  - text: Swing one leg up and let the other follow.
    keyframe: split
  - text: Push tall in one line while your partner steadies you.
    keyframe: straight line
  - text: Lower one foot first.
    keyframe: step down
feelCues: [Toes grow to the ceiling, Stiff as a pencil, Fingers grip the mat]
commonMistakes:
  - symptom: Your back sags into a banana shape.
    correction: Pull your ribs in, squeeze your bottom and push your shoulders up to your ears.
    remedialSkillId: mat-wall-walk
  - symptom: Your legs fall back before your partner can reach them.
    correction: Take a longer lunge and straighten your front knee strongly.
    remedialSkillId: mat-wall-handstand
safetyNote: Your partner stands at your side, away from your kick. Start only when they say ready.
requiresInstructor: true
quiz:
  - prompt: Where does your partner stand?
    options: [In the path of your kick, Beside your hands, Behind you]
    correctIndex: 1
    reason: From the side they can catch your legs without being kicked.
  - prompt: Where do you look when you are up?
    options: [At your partner, At your toes, At your hands]
    correctIndex: 2
    reason: Eyes on your hands stop you from rolling over.
  - prompt: What do your elbows do?
    options: [Stay locked, Bend a little, Point out]
    correctIndex: 0
    reason: Locked arms hold your head safely above the mat.
  - prompt: Which shape feels lightest?
    options: [A banana curve, A letter L, A straight line]
    correctIndex: 2
    reason: In a line, each part of you rests on the part below.
  - prompt: How do you come down?
    options: [One foot at a time, Onto both knees, By bending your arms]
    correctIndex: 0
    reason: One leg stays up to slow you while the other finds the mat.
